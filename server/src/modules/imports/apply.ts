import type { ImportProgress, ImportResult, ImportRow } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import {
  insertProducts,
  type ProductToAdd,
  type ProductToChange,
  updateProducts,
} from '../catalog';
import { importBatch, lockProducts } from '../stock';
import { type Identity, identityOf } from './identity';
import { loadKnownProducts } from './known-products';
import { Matcher } from './matching';
import { inPieces } from './pieces';
import { numbersByStatus, storedRows } from './stored-rows';

type ChangedRow = ImportRow & { productId: string };

async function identitiesOf(db: Db, importId: string, numbers: number[]): Promise<Identity[]> {
  const identities: Identity[] = [];
  for await (const rows of storedRows(db, importId, numbers)) {
    for (const { row, productId, after } of rows) {
      identities.push(identityOf({ row, id: productId ?? undefined, values: after }));
    }
  }
  return identities;
}

/** Refuses a preview that would now add a product twice, or take another product's code. */
async function checkStillTrue(db: Db, vendorId: string, identities: Identity[]): Promise<void> {
  const claims = identities.filter(({ id, sku, barcode }) => !id || sku || barcode);
  const matcher = new Matcher(await loadKnownProducts(db, vendorId, claims), claims);
  for await (const piece of inPieces(claims)) {
    for (const identity of piece) {
      const { product, reason } = matcher.match(identity);
      if (!reason && product?.id === identity.id) continue;
      throw new Refusal(
        'conflict',
        `Row ${identity.row}: a product with its name, SKU or barcode was saved after this preview. Nothing was imported. Check the file again`,
      );
    }
  }
}

/** The rows that change a product, in the order in which every writer locks products. */
function inLockOrder(identities: Identity[]): number[] {
  return identities
    .filter((identity): identity is Identity & { id: string } => identity.id !== undefined)
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map(({ row }) => row);
}

/** Notes in the result each product that keeps its stock, and a row with nothing else to write. */
async function changeProducts(
  work: Work,
  vendorId: string,
  rows: ChangedRow[],
  { counts, keptStock }: Omit<ImportResult, 'batchId'>,
): Promise<void> {
  const locked = await lockProducts(
    work,
    vendorId,
    rows.map(({ productId }) => productId),
  );
  const changes = rows.flatMap(({ row, productId, before, after }): ProductToChange[] => {
    const { name, onHand } = locked(productId);
    if (after.onHand === undefined || onHand === before.onHand)
      return [{ ...after, id: productId }];
    const { onHand: inFile, ...details } = after;
    keptStock.push({ row, productId, name, onHand, inFile });
    if (Object.keys(details).length > 0) return [{ ...details, id: productId }];
    counts.changed -= 1;
    counts.skipped += 1;
    return [];
  });
  await updateProducts(work, vendorId, changes);
}

async function writeRows(
  work: Work,
  vendorId: string,
  importId: string,
  report: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const { db } = work;
  const { new: added, changed, unchanged, skipped } = await numbersByStatus(db, importId);
  const writing = [...added, ...changed].sort((a, b) => a - b);
  let done = 0;
  const advance = (count: number): void =>
    report({ importId, done: (done += count), total: writing.length });
  advance(0);
  const identities = await identitiesOf(db, importId, writing);
  await checkStillTrue(db, vendorId, identities);

  const counts = {
    new: added.length,
    changed: changed.length,
    unchanged: unchanged.length,
    skipped: skipped.length,
  };
  const keptStock: ImportResult['keptStock'] = [];

  const batchId = await importBatch(work, async () => {
    // New products first: nobody can order them yet, so the others stay locked for less time.
    for await (const rows of storedRows(db, importId, added)) {
      await insertProducts(
        work,
        vendorId,
        rows.map(({ after }) => after as ProductToAdd),
      );
      advance(rows.length);
    }
    for await (const rows of storedRows(db, importId, inLockOrder(identities))) {
      await changeProducts(work, vendorId, rows as ChangedRow[], { counts, keptStock });
      advance(rows.length);
    }
  });
  return { counts, batchId, keptStock: keptStock.sort((a, b) => a.row - b.row) };
}

export async function applyImport(
  work: Work,
  vendorId: string,
  importId: string,
  report: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const { db } = work;
  // One import at a time for a store, so two previews of one file cannot both add its products.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${vendorId}`}, 0))`.execute(db);
  const { result: earlier } = await db
    .selectFrom('imports')
    .select('result')
    .where('id', '=', importId)
    .where('vendorId', '=', vendorId)
    .forUpdate()
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'This preview was not found. Check the file again'),
    );
  if (earlier) return earlier;

  const result = await writeRows(work, vendorId, importId, report);
  await db
    .updateTable('imports')
    .set({ appliedAt: sql`now()`, result: JSON.stringify(result) })
    .where('id', '=', importId)
    .execute();
  work.emit({ type: 'changed', userId: vendorId, topics: ['stock'] });
  return result;
}
