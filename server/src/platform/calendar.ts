import { type RawBuilder, sql } from 'kysely';
import type { Settings } from './settings';

/** The marketplace's own date at a moment, which is now unless given. */
export function localDay({ timeZone }: Settings, at?: Date | string): RawBuilder<string> {
  return sql`(coalesce(${at ?? null}::timestamptz, now()) at time zone ${timeZone})::date`;
}

export function mondayOf(day: RawBuilder<string>): RawBuilder<string> {
  return sql`date_trunc('week', (${day})::timestamp)::date`;
}

/** The moment at which a date begins in the marketplace's zone. */
export function startOf({ timeZone }: Settings, day: RawBuilder<string>): RawBuilder<string> {
  return sql`((${day})::timestamp at time zone ${timeZone})`;
}
