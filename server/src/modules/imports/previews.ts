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
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { loadCategories } from './categories';
import { oneAhead } from './pieces';
import { planRows } from './plan';
import { readApart } from './reader/read-apart';
import { pageOfRows, rowsAsText, storeRows } from './stored-rows';

/** Each correction of a column makes a new preview, so a store keeps only its latest few. */
const PREVIEWS_KEPT = 10;

/** A preview whose rows are in the database, and only their numbers here. */
type StoredPreview = Omit<ImportPreview, 'rows'> & { rows: number[] };

async function dropOldPreviews(db: Db, vendorId: string): Promise<void> {
  await sql`
    delete from imports where applied_at is null and id in (
      select id from imports where vendor_id = ${vendorId} and applied_at is null
      order by id desc offset ${PREVIEWS_KEPT})`.execute(db);
}

async function lastApplied(db: Db, vendorId: string, fileHash: Buffer): Promise<string | null> {
  const { rows } = await sql<{ at: string | null }>`
    select max(applied_at) as at from imports
    where vendor_id = ${vendorId} and file_hash = ${fileHash}`.execute(db);
  return rows[0]?.at ?? null;
}

/** Saved piece by piece with no transaction: nobody knows the id until the last piece is in. */
export async function previewImport(
  { db, settings }: Context,
  vendorId: string,
  bytes: Buffer,
  options: ImportOptions,
): Promise<StoredPreview> {
  const categories = await loadCategories(db, options.categoryId);
  const id = newId();
  const fileHash = createHash('sha256').update(bytes).digest();
  const request = { bytes, options, currency: settings.currency };

  const preview = await readApart(request, async ({ facts, ...sheet }) => {
    await db.insertInto('imports').values({ id, vendorId, fileHash }).execute();
    const plan = planRows(db, vendorId, sheet, categories);
    const counts = { new: 0, changed: 0, unchanged: 0, skipped: 0 };
    const rows: number[] = [];
    let notedRows = 0;
    for await (const planned of oneAhead(plan)) {
      await storeRows(db, id, planned);
      for (const { row, status, notes } of planned) {
        if (notes.length > 0) notedRows += 1;
        if (rows.length < options.rows) rows.push(row);
        counts[status] += 1;
      }
    }
    const warnings = [...facts.warnings, ...categories.warnings()];
    return { ...facts, warnings, counts, notedRows, rows };
  });
  await dropOldPreviews(db, vendorId);
  return { id, appliedBefore: await lastApplied(db, vendorId, fileHash), ...preview };
}

/** An ImportPreview as JSON, in parts: all of its rows together can be many times the file. */
export async function* previewJson(
  db: Db,
  { rows, ...rest }: StoredPreview,
): AsyncGenerator<string> {
  yield `${JSON.stringify(rest).slice(0, -1)},"rows":[`;
  let comma = '';
  for await (const text of rowsAsText(db, rest.id, rows)) {
    yield comma + text;
    comma = ',';
  }
  yield ']}';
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
