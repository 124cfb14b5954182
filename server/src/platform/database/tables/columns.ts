import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text. */
export type Instant = ColumnType<string, string | Date, string | Date>;
export type InstantWithDefault = ColumnType<string, string | Date | undefined, string | Date>;

/** Read parsed, and written as JSON text. */
export type Json<Value> = ColumnType<Value, string, string>;
