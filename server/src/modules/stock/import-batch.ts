import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Work } from '../../platform/work';
import { announceMoves, type WrittenMove } from './announcements';
import { productOfMove } from './ledger';

async function nameBatch(work: Work, batchId: string): Promise<void> {
  await sql`select set_config('marketplace.import_batch', ${batchId}, true)`.execute(work.db);
}

/**
 * While `write` runs, products may be saved with their on hand, and the database records each
 * difference as an import move. Returns the batch of those moves, or null if there were none.
 */
export async function importBatch(work: Work, write: () => Promise<void>): Promise<string | null> {
  const batchId = newId();
  await nameBatch(work, batchId);
  await write();
  await nameBatch(work, '');

  const { rows } = await sql<WrittenMove>`
    select m.vendor_id, m.product_id, m.delta, m.stock_after, p.*
    from stock_moves m, ${productOfMove} p
    where m.batch_id = ${batchId} and m.delta < 0 and m.stock_after <= p."alertAt"`.execute(
    work.db,
  );
  announceMoves(work, rows);
  const anyMove = await work.db
    .selectFrom('stockMoves')
    .select('id')
    .where('batchId', '=', batchId)
    .limit(1)
    .executeTakeFirst();
  return anyMove ? batchId : null;
}
