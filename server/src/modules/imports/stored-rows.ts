import type { ImportRow, ImportRowQuery, ImportStatus, Page } from '@marketplace/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { inPieces } from './pieces';

export async function storeRows(db: Db, importId: string, rows: ImportRow[]): Promise<void> {
  await sql`
    insert into import_rows (import_id, number, status, noted, entry)
    select ${importId}, * from rows from (
      unnest(${rows.map(({ row }) => row)}::int[]),
      unnest(${rows.map(({ status }) => status)}::text[]),
      unnest(${rows.map(({ notes }) => notes.length > 0)}::boolean[]),
      json_array_elements(${JSON.stringify(rows)}))`.execute(db);
}

export async function numbersByStatus(
  db: Db,
  importId: string,
): Promise<Record<ImportStatus, number[]>> {
  const { rows } = await sql<{ status: ImportStatus; numbers: number[] }>`
    select status, json_agg(number order by number) as numbers from import_rows
    where import_id = ${importId} group by status`.execute(db);
  const found = Object.fromEntries(rows.map(({ status, numbers }) => [status, numbers]));
  return { new: [], changed: [], unchanged: [], skipped: [], ...found };
}

/** These rows in this order, a piece at a time, as JSON objects with commas between them. */
export async function* rowsAsText(
  db: Db,
  importId: string,
  numbers: number[],
): AsyncGenerator<string> {
  for await (const piece of inPieces(numbers)) {
    const { rows } = await sql<{ entries: string }>`
      select array_to_string(array(
        select (select entry::text from import_rows where import_id = ${importId} and number = n)
        from unnest(${piece}::int[]) n), ',') as entries`.execute(db);
    if (rows[0]?.entries) yield rows[0].entries;
  }
}

export async function* storedRows(
  db: Db,
  importId: string,
  numbers: number[],
): AsyncGenerator<ImportRow[]> {
  for await (const text of rowsAsText(db, importId, numbers)) yield JSON.parse(`[${text}]`);
}

export async function pageOfRows(
  db: Db,
  importId: string,
  { status, noted, limit, cursor }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const { rows } = await sql<{ entry: ImportRow }>`
    select entry from import_rows
    where import_id = ${importId} and number > ${readCursor(cursor, z.int32()) ?? 0}
      ${when(status, sql`and status = ${status}`)}
      ${when(noted, sql`and noted = ${noted}`)}
    order by number ${pageLimit(limit)}`.execute(db);
  const entries = rows.map(({ entry }) => entry);
  return toPage(entries, limit, ({ row }) => row);
}
