export const orderStatuses = [
  'placed',
  'accepted',
  'preparing',
  'ready',
  'picked_up',
  'out_for_delivery',
  'delivered',
  'rejected',
  'cancelled',
  'failed',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const actors = ['customer', 'vendor', 'partner', 'operator', 'system'] as const;
export type Actor = (typeof actors)[number];

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
  by: readonly Actor[];
}

/** The only moves an order can make. The server's guard and the app's buttons both read this. */
export const orderTransitions: readonly Transition[] = [
  { from: ['placed'], to: 'accepted', by: ['vendor'] },
  { from: ['placed'], to: 'rejected', by: ['vendor'] },
  { from: ['placed'], to: 'cancelled', by: ['customer', 'system'] },
  { from: ['accepted'], to: 'preparing', by: ['vendor'] },
  { from: ['preparing'], to: 'ready', by: ['vendor'] },
  { from: ['ready'], to: 'picked_up', by: ['partner'] },
  { from: ['picked_up'], to: 'out_for_delivery', by: ['partner'] },
  { from: ['out_for_delivery'], to: 'delivered', by: ['partner'] },
  {
    from: ['accepted', 'preparing', 'ready', 'picked_up', 'out_for_delivery'],
    to: 'failed',
    by: ['partner', 'operator'],
  },
];

export function nextStatuses(from: OrderStatus, actor: Actor): OrderStatus[] {
  return orderTransitions
    .filter((move) => move.from.includes(from) && move.by.includes(actor))
    .map((move) => move.to);
}

/** While an order has one of these, its goods count as "in orders". */
export const holdingStatuses: readonly OrderStatus[] = ['placed', 'accepted', 'preparing', 'ready'];
export const onTheRoadStatuses: readonly OrderStatus[] = ['picked_up', 'out_for_delivery'];
export const unhappyEndings: readonly OrderStatus[] = ['rejected', 'cancelled', 'failed'];

export const vendorTabs = ['new', 'preparing', 'ready', 'done'] as const;
export type VendorTab = (typeof vendorTabs)[number];

export const vendorTabStatuses: Record<VendorTab, readonly OrderStatus[]> = {
  new: ['placed'],
  preparing: ['accepted', 'preparing'],
  ready: ['ready'],
  done: [...onTheRoadStatuses, 'delivered', ...unhappyEndings],
};

export const deliveryStatuses = [
  'assigned',
  'accepted',
  'declined',
  'picked_up',
  'delivered',
  'failed',
] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

/** What a partner may do next with a job. */
export const deliveryTransitions: Record<DeliveryStatus, readonly DeliveryStatus[]> = {
  assigned: ['accepted', 'declined'],
  accepted: ['picked_up', 'failed'],
  picked_up: ['delivered', 'failed'],
  declined: [],
  delivered: [],
  failed: [],
};

export const activeDeliveryStatuses: readonly DeliveryStatus[] = ['accepted', 'picked_up'];

export const orderRoom = (orderId: string): string => `order:${orderId}`;
