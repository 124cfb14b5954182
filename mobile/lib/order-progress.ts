import type { Delivery, Order, OrderStatus, Position } from '@marketplace/contract';
import { orderStatuses, unhappyEndings } from '@marketplace/contract/order-flow';

/** What people are told. An order that awaits payment is `placed`, but no store has seen it. */
export type OrderStage = OrderStatus | 'unpaid';

export interface TimelineStep {
  status: OrderStatus;
  state: 'done' | 'current' | 'later' | 'stopped';
  at?: string;
  reason?: string;
}

const USUAL_PATH = orderStatuses.filter((status) => !unhappyEndings.includes(status));

export function stageOf({ status, payBy }: Order): OrderStage {
  return payBy ? 'unpaid' : status;
}

export function hasEnded({ status }: Pick<Order, 'status'>): boolean {
  return status === 'delivered' || unhappyEndings.includes(status);
}

/** What has happened, then what is still to come if the order is under way. */
export function timelineOf(order: Pick<Order, 'status' | 'statusLog'>): TimelineStep[] {
  const isUnderWay = !hasEnded(order);
  const past = order.statusLog.map(({ status, at, reason }): TimelineStep => {
    if (unhappyEndings.includes(status)) return { status, at, reason, state: 'stopped' };
    return { status, at, state: isUnderWay && status === order.status ? 'current' : 'done' };
  });
  const toCome = isUnderWay ? USUAL_PATH.slice(USUAL_PATH.indexOf(order.status) + 1) : [];
  return [...past, ...toCome.map((status): TimelineStep => ({ status, state: 'later' }))];
}

/** After a lost connection, the position that the server stored can be newer than the last heard. */
export function newestPosition(
  delivery: Pick<Delivery, 'lastLat' | 'lastLng' | 'lastAt'> | null,
  heard: Position | null,
): Position | null {
  const { lastLat: lat = null, lastLng: lng = null, lastAt: at = null } = delivery ?? {};
  if (lat === null || lng === null || at === null) return heard;
  return heard && Date.parse(heard.at) >= Date.parse(at) ? heard : { lat, lng, at };
}
