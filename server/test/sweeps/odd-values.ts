import fc from 'fast-check';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '👩‍👩‍👧 ǆ İ ß \u202e',
    '\u0301\u0301',
    'ﷺ'.repeat(40),
    'x'.repeat(5001),
  ],
  ...[`'"\\%_ & | ! :* (`, '{a,"b"}', '__proto__', NIL_ID, '-1', '1e400', '2147483648'],
  ...['0000-01-01', '1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.9999999Z'],
];
const NUMBERS = [0, -1, 0.5, 5e-324, 1e6, 1e8, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];
const WRONG_TYPES = [undefined, null, true, 'text', 7, [], [null], {}];

/** Values that sit at the edges of the given one's type, and values of other types. */
export function oddValuesFor(value: unknown): unknown[] {
  if (typeof value === 'string') return [...TEXTS, ...WRONG_TYPES];
  if (typeof value === 'number') return [...NUMBERS, ...WRONG_TYPES];
  return Array.isArray(value) ? [[...value, ...value], ...WRONG_TYPES] : WRONG_TYPES;
}

/** In an address everything is text, numbers included. */
export const oddAddressParts = [...TEXTS, ...NUMBERS];

export const anyOddValue = fc.oneof(
  fc.constantFrom(...TEXTS, ...NUMBERS, ...WRONG_TYPES),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.maxSafeInteger(),
  fc.double(),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Bodies that no JSON serialiser would write, with their content types. */
export const rawBodies = [
  ...['{', '[1e999]', '{"__proto__":{"a":1}}', '['.repeat(20_000) + ']'.repeat(20_000)].map(
    (text) => ['application/json', text],
  ),
  ['application/json', new Uint8Array([0xff, 0xfe, 0, 0x7b])],
  ['application/octet-stream', 'PK\x03\x04\0'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"'],
  ['text/plain', 'hello'],
  ['nonsense', 'hello'],
];

const isTree = (value) => Array.isArray(value) || value?.constructor === Object;

/** Every place in a JSON value, the whole included, as a path and what stands there. */
export function placesIn(value, path = []) {
  const inner = isTree(value) ? Object.entries(value) : [];
  return [{ path, value }, ...inner.flatMap(([key, item]) => placesIn(item, [...path, key]))];
}

export function replacedAt(tree, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(tree) ? [...tree] : { ...(isTree(tree) && tree) };
  copy[key] = replacedAt(copy[key], rest, value);
  return copy;
}
