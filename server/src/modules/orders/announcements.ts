import { formatMoney, type Order, type OrderStatus, type StatusEntry } from '@marketplace/contract';
import type { Work } from '../../platform/work';
import type { OrderRecord } from './records';

/** For the moment an order reaches its vendor: when it is placed for cash, or once it is paid. */
export function announceNewOrder(work: Work, order: Order): void {
  const { id: orderId, vendorId: userId, number, subtotal } = order;
  const message = `New order #${number} for ${formatMoney(subtotal, work.settings.currency)}`;
  work.emit(
    { type: 'changed', userId, topics: ['orders'] },
    { type: 'notice', userId, notice: { type: 'new_order', message, orderId } },
  );
}

/** Refreshes the order on the screens of its customer and its vendor. */
export function announceChange(work: Work, order: OrderRecord): void {
  work.emit({ type: 'changed', userId: order.customerId, topics: ['orders'] });
  if (order.reachedVendor)
    work.emit({ type: 'changed', userId: order.vendorId, topics: ['orders'] });
}

// "Picked up" has no notice of its own, since "out for delivery" follows in the same moment.
const NEWS: Partial<Record<OrderStatus, string>> = {
  accepted: 'was accepted',
  preparing: 'is being prepared',
  ready: 'is ready for pickup',
  out_for_delivery: 'is out for delivery',
  delivered: 'was delivered',
  rejected: 'was rejected',
  cancelled: 'was cancelled',
  failed: 'could not be delivered',
};

export function announceMove(
  work: Work,
  order: OrderRecord,
  { status, at, by, reason }: StatusEntry,
  partnerId: string | null,
): void {
  const { id: orderId, number } = order;
  work.emit({ type: 'status', event: { orderId, status, at } });
  announceChange(work, order);
  if (partnerId) work.emit({ type: 'changed', userId: partnerId, topics: ['deliveries'] });
  if (!NEWS[status]) return;

  const news = reason ? `${NEWS[status]}: ${reason}` : NEWS[status];
  const tell = (userId: string, message: string): void =>
    work.emit({ type: 'notice', userId, notice: { type: 'order_status', message, orderId } });
  if (by !== 'customer') tell(order.customerId, `Your order from ${order.storeName} ${news}`);
  if (by !== 'vendor' && order.reachedVendor) {
    const prompt = status === 'failed' ? '. Open it to settle its stock' : '';
    tell(order.vendorId, `Order #${number} ${news}${prompt}`);
  }
  if (by !== 'partner' && partnerId && (status === 'ready' || status === 'failed')) {
    tell(partnerId, `Order #${number} at ${order.storeName} ${news}`);
  }
}
