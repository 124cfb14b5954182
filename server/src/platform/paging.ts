import { isStorable, limits, type Page } from '@marketplace/contract';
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
 * A LIMIT that fetches more than a page. It is one of a few literals, because a plan is kept for
 * each statement's text, and one made without knowing the limit expects to read much of the table.
 */
export function pageLimit(limit: number): RawBuilder<unknown> {
  const rows = [limits.pageSize, limits.maxPageSize].find((size) => size >= limit);
  return sql`limit ${sql.lit((rows ?? limits.batchLines) + 1)}`;
}

/** Takes rows fetched with `pageLimit`: any beyond the page show that another follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  if (last === undefined) return { items: rows, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor };
}
