import { createHash } from 'node:crypto';
import {
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
  type ImportRowQuery,
  limits,
  type Page,
} from '@marketplace/contract';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { categoryWarnings, loadCategories } from './categories';
import { loadKnownProducts } from './known-products';
import { inPieces } from './pieces';
import { countRows, planRows } from './plan';
import { readApart } from './reader/read-apart';

/** Each correction of a column makes a new preview, so a store keeps only its latest few. */
const PREVIEWS_KEPT = 10;

/** Piece by piece with no transaction: nobody knows the id until the last piece is in. */
async function savePreview(
  db: Db,
  vendorId: string,
  fileHash: Buffer,
  rows: ImportRow[],
): Promise<string> {
  const id = newId();
  await db.insertInto('imports').values({ id, vendorId, fileHash }).execute();
  for await (const piece of inPieces(rows)) {
    await sql`
      insert into import_rows (import_id, number, status, noted, entry)
      select ${id}, * from rows from (
        unnest(${piece.map(({ row }) => row)}::int[]),
        unnest(${piece.map(({ status }) => status)}::text[]),
        unnest(${piece.map(({ notes }) => notes.length > 0)}::boolean[]),
        json_array_elements(${JSON.stringify(piece)}))`.execute(db);
  }
  await sql`
    delete from imports where applied_at is null and id in (
      select id from imports where vendor_id = ${vendorId} and applied_at is null
      order by id desc offset ${PREVIEWS_KEPT})`.execute(db);
  return id;
}

async function lastApplied(db: Db, vendorId: string, fileHash: Buffer): Promise<string | null> {
  const { rows } = await sql<{ at: string | null }>`
    select max(applied_at) as at from imports
    where vendor_id = ${vendorId} and file_hash = ${fileHash}`.execute(db);
  return rows[0]?.at ?? null;
}

export async function previewImport(
  { db, settings }: Context,
  vendorId: string,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const categories = await loadCategories(db, options.categoryId);
  const sheet = await readApart({ bytes, options, currency: settings.currency });
  const readable = sheet.rows.filter((row) => !row.reason);
  const known = await loadKnownProducts(db, vendorId, readable);
  const rows = await planRows(sheet.rows, known, categories);
  const fileHash = createHash('sha256').update(bytes).digest();
  const newCategories = sheet.rows.flatMap(({ category }, index) =>
    category && rows[index]?.status === 'new' ? [category] : [],
  );
  return {
    ...sheet,
    warnings: [...sheet.warnings, ...categoryWarnings(newCategories, categories)],
    id: await savePreview(db, vendorId, fileHash, rows),
    counts: countRows(rows),
    notedRows: rows.filter(({ notes }) => notes.length > 0).length,
    appliedBefore: await lastApplied(db, vendorId, fileHash),
    rows: rows.slice(0, options.rows),
  };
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

export async function listRows(
  db: Db,
  vendorId: string,
  importId: string,
  query: ImportRowQuery,
): Promise<Page<ImportRow>> {
  await db
    .selectFrom('imports')
    .select('id')
    .where('id', '=', importId)
    .where('vendorId', '=', vendorId)
    .executeTakeFirstOrThrow(() => notFound('preview'));
  return pageOfRows(db, importId, query);
}

/** An applied import outlives its rows by a year, to warn of the same file being applied again. */
export async function sweepImports(db: Db): Promise<void> {
  const expired = sql`created_at < now() - make_interval(hours => ${limits.importPreviewHours})`;
  await sql`
    delete from imports
    where ${expired} and (applied_at is null or applied_at < now() - interval '1 year')`.execute(
    db,
  );
  await sql`
    delete from import_rows
    where import_id = any(array(
      select id from imports where ${expired} and applied_at is not null))`.execute(db);
}
