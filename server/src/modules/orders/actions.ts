import type { RouteRequest } from '@marketplace/contract';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { settleFollowUp } from '../stock';
import { announceChange } from './announcements';
import { moveOrder } from './moves';
import { lockOrder, type OrderRecord, type Viewer } from './records';

/** A customer's or a vendor's move. */
export async function changeOrderStatus(
  work: Work,
  caller: Viewer,
  orderId: string,
  change: RouteRequest<'POST /orders/:id/status'>['body'],
  at?: Date,
): Promise<void> {
  const order = await lockOrder(work, orderId, caller);
  await moveOrder(work, order, { ...change, actor: caller.role, actorId: caller.id, at });
}

export const awaitsStockFollowUp = (order: OrderRecord): boolean =>
  order.status === 'failed' && !order.stockSettled;

export async function answerStockFollowUp(
  work: Work,
  vendor: Viewer,
  orderId: string,
  productIds: string[],
): Promise<void> {
  const order = await lockOrder(work, orderId, vendor);
  if (!awaitsStockFollowUp(order)) {
    throw new Refusal('out_of_turn', 'This order has no stock left to settle');
  }
  await settleFollowUp(work, order, productIds);
  await work.db
    .updateTable('orders')
    .set({ stockSettled: true })
    .where('id', '=', orderId)
    .execute();
  announceChange(work, order);
}

/** For a partner's acceptance, on an order that the caller has locked. */
export async function setPartner(work: Work, orderId: string, partnerId: string): Promise<void> {
  await work.db.updateTable('orders').set({ partnerId }).where('id', '=', orderId).execute();
}
