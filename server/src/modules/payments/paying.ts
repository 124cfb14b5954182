import type { RouteRequest } from '@marketplace/contract';
import type { Updateable } from 'kysely';
import type { Tables } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { paymentGateway } from '../../platform/payment-gateway';
import type { Work } from '../../platform/work';
import { announceNewOrder, type LockedOrder, lockOrder, spoken } from '../orders';
import { isOverdue } from './expiry';

type Payment = RouteRequest<'POST /orders/:id/pay'>['body'];
type Outcome = Updateable<Tables['orders']>;

const SENT_TO_VENDOR = { payBy: null, reachedVendor: true };

function whyNotPayable(order: LockedOrder): string | undefined {
  if (isOverdue(order)) return 'The time to pay for this order has run out';
  if (order.payBy) return undefined;
  if (order.payStatus === 'paid') return 'This order is already paid';
  return order.status === 'placed'
    ? 'This order will be paid in cash on delivery'
    : `This order is ${spoken(order.status)}, so it takes no payment`;
}

async function charge(work: Work, order: LockedOrder, { outcome }: Payment): Promise<Outcome> {
  const gateway = paymentGateway(work.settings);
  if (!gateway) throw new Refusal('conflict', 'Only cash on delivery is available');
  const { currency } = work.settings;
  const reference = await gateway.charge({
    orderId: order.id,
    amount: order.total,
    currency,
    outcome,
  });
  return reference
    ? { ...SENT_TO_VENDOR, payStatus: 'paid', paymentReference: reference }
    : { payStatus: 'failed' };
}

/** Pays, or switches to cash. The order's lock keeps a second payment and the expiry waiting. */
export async function payOrder(
  work: Work,
  customerId: string,
  orderId: string,
  payment: Payment,
): Promise<void> {
  const order = await lockOrder(work, orderId, { id: customerId, role: 'customer' });
  const toCash = payment.payMethod === 'cod';
  const isRepeat = toCash
    ? order.payMethod === 'cod'
    : order.payMethod === 'online' && order.payStatus === 'paid';
  if (isRepeat) return;
  const obstacle = whyNotPayable(order);
  if (obstacle) throw new Refusal('out_of_turn', obstacle);

  const outcome: Outcome = toCash
    ? { ...SENT_TO_VENDOR, payMethod: 'cod', payStatus: 'pending' }
    : await charge(work, order, payment);
  await work.db.updateTable('orders').set(outcome).where('id', '=', orderId).execute();
  work.emit({ type: 'changed', userId: customerId, topics: ['orders'] });
  if (outcome.reachedVendor) announceNewOrder(work, order);
}
