import { fields, routes } from '@marketplace/contract';

/**
 * The nth value of a schema's shape. Counting up walks through every enum, both booleans, zero,
 * and what may be missing.
 */
function sampleOf(schema, n, name) {
  if (schema === fields.timestamp) return new Date(Date.UTC(2027, 0, 1 + n)).toISOString();
  if (schema === fields.day) return '2027-01-04';
  const { type, shape, element, innerType } = schema.def;
  // A log ends at its order's own status.
  const length = name === 'statusLog' ? 1 : 3;
  const entry = ([key, part]) => [key, key === 'nextCursor' ? null : sampleOf(part, n, key)];
  const samples = {
    string: () => (name === 'id' ? String(n) : `${name} ${n}`),
    number: () => n,
    boolean: () => n % 2 === 1,
    enum: () => schema.options[n % schema.options.length],
    nullable: () => (n % 2 === 0 ? null : sampleOf(innerType, n, name)),
    optional: () => (n % 2 === 0 ? undefined : sampleOf(innerType, n, name)),
    array: () => Array.from({ length }, (_, index) => sampleOf(element, n + index, name)),
    object: () => Object.fromEntries(Object.entries(shape).map(entry)),
    record: () => ({}),
  };
  return samples[type]();
}

export function sampleReply(key, n) {
  const { reply } = routes[key];
  return reply && sampleOf(reply, n);
}

/** Handlers for `fakeServer` that answer every route. The record with the id 5 is the 5th sample. */
export function sampleHandlers() {
  const entries = Object.keys(routes).flatMap((key) =>
    key.includes(':id')
      ? Array.from({ length: 10 }, (_, n) => [key.replace(':id', n), () => sampleReply(key, n)])
      : [[key, () => sampleReply(key, 1)]],
  );
  return Object.fromEntries(entries);
}
