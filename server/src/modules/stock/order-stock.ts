import type { StockFollowUp } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Work } from '../../platform/work';
import { writeBatch } from './batches';
import { type MoveOrigin, type NewMove, writeMoves } from './ledger';
import { type LockedProduct, lockProducts } from './locks';

export interface OrderGoods {
  id: string;
  vendorId: string;
  items: { productId: string; qty: number }[];
}

export type Mover = Pick<MoveOrigin, 'actor' | 'actorId' | 'at'>;

/** The checkout has locked the products and checked what is for sale. */
export async function holdGoods(work: Work, orders: OrderGoods[], mover: Mover): Promise<void> {
  const moves = orders.flatMap(({ id: orderId, items }) =>
    items.map(({ productId, qty }): NewMove => {
      return { productId, orderId, kind: 'ordered', committedDelta: qty };
    }),
  );
  await writeMoves(work, moves, mover);
}

async function moveGoods(
  work: Work,
  order: OrderGoods,
  mover: Mover,
  moveFor: (product: LockedProduct, qty: number) => Omit<NewMove, 'productId'>,
): Promise<void> {
  const productIds = order.items.map((item) => item.productId);
  const locked = await lockProducts(work, order.vendorId, productIds);
  const moves = order.items.map(({ productId, qty }) => ({
    productId,
    orderId: order.id,
    ...moveFor(locked(productId), qty),
  }));
  await writeMoves(work, moves, mover);
}

export function pickUpGoods(work: Work, order: OrderGoods, mover: Mover): Promise<void> {
  return moveGoods(work, order, mover, ({ onHand }, qty) => ({
    kind: 'picked_up',
    committedDelta: -qty,
    onHandDelta: -Math.min(qty, onHand),
  }));
}

/** For an order that ends before pickup. `noneLeft` names its products that were never there. */
export async function releaseGoods(
  work: Work,
  order: OrderGoods,
  mover: Mover,
  noneLeft: string[] = [],
): Promise<void> {
  await markNoneLeft(work, order, noneLeft, order.items);
  await moveGoods(work, order, mover, (_, qty) => ({ kind: 'released', committedDelta: -qty }));
}

/** For an order that fails after pickup: the shelf gets back what the pickup took. */
export async function returnGoods(work: Work, order: OrderGoods, mover: Mover): Promise<void> {
  const pickups = await work.db
    .selectFrom('stockMoves')
    .select(['productId', 'onHandDelta'])
    .where('orderId', '=', order.id)
    .where('kind', '=', sql.lit('picked_up'))
    .execute();
  const items = pickups.map((move) => ({ productId: move.productId, qty: -move.onHandDelta }));
  await moveGoods(work, { ...order, items }, mover, (_, qty) => ({
    kind: 'came_back',
    onHandDelta: qty,
  }));
}

/** On hand drops to what other orders hold, before the release could put the goods on sale. */
async function markNoneLeft(
  work: Work,
  order: OrderGoods,
  productIds: string[],
  stillHeld: OrderGoods['items'],
): Promise<void> {
  if (productIds.length === 0) return;
  const ownIds = order.items.map((item) => item.productId);
  const locked = await lockProducts(work, order.vendorId, ownIds);
  const moves = ownIds
    .filter((productId) => productIds.includes(productId))
    .map((productId): NewMove => {
      const { onHand, committed } = locked(productId);
      const own = stillHeld.find((item) => item.productId === productId)?.qty ?? 0;
      const onHandDelta = Math.min(0, committed - own - onHand);
      return { productId, orderId: order.id, kind: 'correction', onHandDelta, setsFigure: true };
    });
  await writeBatch(work, order.vendorId, moves, { note: 'None left' });
}

/** What the vendor is asked about a failed order. A line lapses at its product's next count. */
export async function findFollowUp(db: Db, orderId: string): Promise<StockFollowUp | undefined> {
  const { rows } = await sql<StockFollowUp['lines'][number] & { kind: string }>`
    select m.kind, m.product_id, p.name, m.on_hand_delta - m.committed_delta as qty
    from stock_moves m join products p on p.id = m.product_id
    where m.order_id = ${orderId} and m.kind in ('released', 'came_back')
      and m.on_hand_delta <> m.committed_delta
      and not exists (
        select from stock_moves later
        where later.product_id = m.product_id and (later.at, later.id) > (m.at, m.id)
          and later.kind = 'count')
    order by m.id`.execute(db);
  if (!rows[0]) return undefined;
  return { kind: rows[0].kind === 'came_back' ? 'write_off' : 'none_left', lines: rows };
}

/** Applies the vendor's answer. The order's owner sees to it that this happens once. */
export async function settleFollowUp(
  work: Work,
  order: OrderGoods,
  productIds: string[],
): Promise<void> {
  const ownIds = order.items.map((item) => item.productId);
  const locked = await lockProducts(work, order.vendorId, ownIds);
  const followUp = await findFollowUp(work.db, order.id);
  const lines = followUp?.lines.filter((line) => productIds.includes(line.productId)) ?? [];
  if (followUp?.kind === 'none_left') {
    return markNoneLeft(
      work,
      order,
      lines.map((line) => line.productId),
      [],
    );
  }
  const moves = lines.map(({ productId, qty }): NewMove => {
    const onHandDelta = -Math.min(qty, locked(productId).onHand);
    return { productId, orderId: order.id, kind: 'damaged', onHandDelta };
  });
  await writeBatch(work, order.vendorId, moves, { note: 'Written off after a failed delivery' });
}
