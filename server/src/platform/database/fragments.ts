import { type RawBuilder, sql } from 'kysely';

const nothing = sql``;

/** The fragment only if a value was given, so each set of filters has a query plan of its own. */
export function when(value: unknown, fragment: RawBuilder<unknown>): RawBuilder<unknown> {
  return value === undefined ? nothing : fragment;
}
