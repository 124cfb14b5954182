import { type RawBuilder, sql } from 'kysely';

const nothing = sql``;

/** The fragment only if a value was given, so each set of filters has a query plan of its own. */
export function when(value: unknown, fragment: RawBuilder<unknown>): RawBuilder<unknown> {
  return value === undefined ? nothing : fragment;
}

/** A time as the API writes it, for a row that comes as JSON and so passes no type parser. */
export function timeAsText(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
