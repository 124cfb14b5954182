import type { ImportResult, ImportRow, NewProduct } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { insertProducts, updateProducts } from '../catalog';
import { lockProducts, type NewMove, writeBatch } from '../stock';
import { loadKnownProducts } from './known-products';
import { Matcher } from './matching';
import { inPieces, PIECE_SIZE } from './pieces';
import { countRows } from './plan';
import { pageOfRows } from './previews';

type ChangedRow = ImportRow & { productId: string };

async function allRows(db: Db, importId: string): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageOfRows(db, importId, { limit: PIECE_SIZE, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

function outOfDate({ row }: ImportRow, what: string): Refusal {
  const message = `Row ${row}: ${what} after this preview. Nothing was imported. Check the file again`;
  return new Refusal('conflict', message);
}

/** Refuses a preview that would now add a product twice, or take another product's code. */
async function checkStillTrue(db: Db, vendorId: string, rows: ImportRow[]): Promise<void> {
  const writing = rows.filter(
    ({ status, after }) => status === 'new' || after.sku || after.barcode,
  );
  const identities = writing.map((entry) => ({
    entry,
    row: entry.row,
    id: entry.productId ?? undefined,
    values: entry.after,
  }));
  const matcher = new Matcher(await loadKnownProducts(db, vendorId, identities), identities);
  for await (const piece of inPieces(identities)) {
    for (const identity of piece) {
      const { product, reason } = matcher.match(identity);
      if (reason || product?.id !== identity.id) {
        throw outOfDate(identity.entry, 'a product with its name, SKU or barcode was saved');
      }
    }
  }
}

const setStock = (productId: string, onHandDelta: number): NewMove => ({
  productId,
  onHandDelta,
  kind: 'import',
  setsFigure: true,
});

async function addProducts(work: Work, vendorId: string, rows: ImportRow[]): Promise<NewMove[]> {
  const products = rows.map(({ after }) => after as Omit<NewProduct, 'stock'>);
  const ids = await insertProducts(work, vendorId, products);
  return ids.flatMap((id, index) => {
    const onHand = rows[index]?.after.onHand;
    return onHand ? [setStock(id, onHand)] : [];
  });
}

/** A row that turns out to have nothing left to write is marked as skipped. */
async function changeProducts(
  work: Work,
  vendorId: string,
  rows: ChangedRow[],
): Promise<{ moves: NewMove[]; keptStock: ImportResult['keptStock'] }> {
  const locked = await lockProducts(
    work,
    vendorId,
    rows.map(({ productId }) => productId),
  );
  const moves: NewMove[] = [];
  const keptStock: ImportResult['keptStock'] = [];
  const changes = rows.flatMap((entry) => {
    const { row, productId, before } = entry;
    const { onHand: inFile, ...details } = entry.after;
    const { name, onHand } = locked(productId);
    const hasDetails = Object.keys(details).length > 0;
    if (inFile !== undefined && onHand === before.onHand) {
      moves.push(setStock(productId, inFile - onHand));
    } else if (inFile !== undefined) {
      keptStock.push({ row, productId, name, onHand, inFile });
      if (!hasDetails) entry.status = 'skipped';
    }
    return hasDetails ? [{ id: productId, ...details }] : [];
  });
  if (changes.length > 0) await updateProducts(work, vendorId, changes);
  return { moves, keptStock };
}

export async function applyImport(
  work: Work,
  vendorId: string,
  importId: string,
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

  const rows = await allRows(db, importId);
  await checkStillTrue(db, vendorId, rows);
  // New products first: nobody can order them yet, so the others stay locked for less time.
  const added = rows.filter(({ status }) => status === 'new');
  const opening = await addProducts(work, vendorId, added);
  const changed = rows.filter((row): row is ChangedRow => row.status === 'changed');
  const { moves, keptStock } = await changeProducts(work, vendorId, changed);
  const allMoves = [...opening, ...moves];
  const batch = allMoves.length > 0 ? await writeBatch(work, vendorId, allMoves) : undefined;

  const result = { counts: countRows(rows), batchId: batch?.batchId ?? null, keptStock };
  await db
    .updateTable('imports')
    .set({ appliedAt: sql`now()`, result: JSON.stringify(result) })
    .where('id', '=', importId)
    .execute();
  return result;
}
