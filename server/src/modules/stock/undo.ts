import type { SavedBatch } from '@marketplace/contract';
import { sql } from 'kysely';
import { notFound, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { checkOnHand, writeBatch } from './batches';
import type { NewMove } from './ledger';
import { lockProducts } from './locks';

interface Obstacles {
  undone: boolean;
  setProductId: string | null;
}

async function findObstacles(work: Work, batchId: string): Promise<Obstacles | undefined> {
  const { rows } = await sql<Obstacles>`
    select exists (select from stock_moves where undoes_batch_id = ${batchId}) as undone, (
      select m.product_id from stock_moves m, lateral (
        select from stock_moves later
        where later.product_id = m.product_id and (later.at, later.id) > (m.at, m.id)
          and later.sets_figure and later.batch_id <> m.batch_id
        limit 1
      ) later
      where m.batch_id = ${batchId} limit 1
    ) as set_product_id`.execute(work.db);
  return rows[0];
}

export async function undoBatch(
  work: Work,
  vendorId: string,
  batchId: string,
): Promise<SavedBatch> {
  const lines = await work.db
    .selectFrom('stockMoves')
    .select(['productId', 'kind', sql<number>`sum(on_hand_delta)`.as('change')])
    .where('batchId', '=', batchId)
    .where('vendorId', '=', vendorId)
    .groupBy(['productId', 'kind'])
    .execute();
  if (!lines[0]) throw notFound('batch');
  if (lines[0].kind === 'undo') {
    throw new Refusal('cannot_undo', 'An undo cannot be undone. Enter the change again');
  }

  const productIds = lines.map((line) => line.productId);
  const locked = await lockProducts(work, vendorId, productIds);
  // Read after the locks, so that a count or another undo that was under way is seen.
  const obstacles = await findObstacles(work, batchId);
  if (obstacles?.undone) throw new Refusal('cannot_undo', 'This has already been undone');
  if (obstacles?.setProductId) {
    const { id: productId, name } = locked(obstacles.setProductId);
    const message = `${name} has been counted or set since, so this can no longer be undone`;
    throw new Refusal('cannot_undo', message, { productId });
  }

  const moves = lines.map(({ productId, change }): NewMove => {
    const product = locked(productId);
    checkOnHand(product, product.onHand - change);
    return { productId, kind: 'undo', onHandDelta: -change };
  });
  return writeBatch(work, vendorId, moves, { undoesBatchId: batchId });
}
