import { isStorable, type Page } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import { invalidField } from './errors';

/** Text in a sort key, kept exactly as the database gave it. */
export const cursorText = z.string().refine(isStorable);

/** The sort key of the last row already sent, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'This cursor is not valid. Load the list again');
  }
}

/**
 * A LIMIT that fetches one row more than a page. The planner takes a limit that it cannot see for a
 * tenth of the rows, and so reads in index order and stops early. Shown a figure above the average
 * store's rows, it would sort all of the largest store's for each page.
 */
export const pageLimit = (limit: number): RawBuilder<unknown> => sql`limit ${limit + 1}`;

/** Takes rows fetched with `pageLimit`: the one beyond the page shows that another follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  if (last === undefined) return { items: rows, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor };
}
