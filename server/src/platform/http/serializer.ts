import buildStringify, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

type Stringify = (value: unknown) => string;

const built = new WeakMap<z.ZodType, Stringify>();

/** Writes only the fields that the schema lists. Built on first use, to keep the start quick. */
export function serializerFor({ schema }: { schema: z.ZodType }): Stringify {
  return (value) => {
    let stringify = built.get(schema);
    if (!stringify) {
      // This target marks a nullable field with a flag; "anyOf" would validate every value.
      stringify = buildStringify(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
      built.set(schema, stringify);
    }
    return stringify(value);
  };
}
