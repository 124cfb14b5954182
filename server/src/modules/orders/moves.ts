import { randomInt } from 'node:crypto';
import {
  type Actor,
  holdingStatuses,
  limits,
  nextStatuses,
  type OrderStatus,
  orderTransitions,
  type PayStatus,
  type StatusEntry,
  unhappyEndings,
} from '@marketplace/contract';
import { sql } from 'kysely';
import { invalidField, Refusal } from '../../platform/errors';
import { paymentGateway } from '../../platform/payment-gateway';
import type { Work } from '../../platform/work';
import { settleOrder } from '../settlements';
import { pickUpGoods, releaseGoods, returnGoods } from '../stock';
import { announceMove } from './announcements';
import type { LockedOrder } from './records';

export interface Move {
  status: OrderStatus;
  actor: Actor;
  actorId?: string;
  reason?: string | null;
  /** With a rejection: the products that turned out not to be there. */
  noneLeft?: string[];
  /** Now, unless given. */
  at?: Date;
}

export const spoken = (status: string): string => status.replaceAll('_', ' ');

function checkMove(order: LockedOrder, { status, actor, reason, noneLeft = [] }: Move): void {
  const movers = orderTransitions.find((move) => move.to === status)?.by;
  if (movers && !movers.includes(actor)) {
    throw new Refusal('wrong_role', `A ${actor} cannot mark an order as ${spoken(status)}`);
  }
  if (!nextStatuses(order.status, actor).includes(status)) {
    const message =
      order.status === status
        ? `This order is already ${spoken(status)}`
        : `This order is ${spoken(order.status)}, so it cannot be marked as ${spoken(status)}`;
    throw new Refusal('out_of_turn', message);
  }
  if ((status === 'rejected' || status === 'failed') && !reason) {
    throw invalidField('reason', 'Give a reason');
  }
  const isOwnLine = (id: string): boolean => order.items.some((item) => item.productId === id);
  if (noneLeft.length > 0 && (status !== 'rejected' || !noneLeft.every(isOwnLine))) {
    throw invalidField('noneLeft', 'Name only products of an order that you are rejecting');
  }
}

async function moveStock(work: Work, order: LockedOrder, move: Move): Promise<void> {
  if (move.status === 'picked_up') return pickUpGoods(work, order, move);
  if (!unhappyEndings.includes(move.status)) return;
  return holdingStatuses.includes(order.status)
    ? releaseGoods(work, order, move, move.noneLeft)
    : returnGoods(work, order, move);
}

async function moveMoney(work: Work, order: LockedOrder, entry: StatusEntry): Promise<PayStatus> {
  if (entry.status === 'delivered') {
    await settleOrder(work, order, entry.at);
    return 'paid';
  }
  if (!unhappyEndings.includes(entry.status) || !order.paymentReference) return order.payStatus;
  const gateway = paymentGateway(work.settings);
  if (!gateway) throw new Refusal('conflict', 'There is no payment gateway to refund this order');
  await gateway.refund(order.paymentReference);
  return 'refunded';
}

function newHandoverCode(): string {
  const length = limits.handoverCodeLength;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

/** The one place where an order's status changes. Returns the order as it now stands. */
export async function moveOrder(work: Work, order: LockedOrder, move: Move): Promise<LockedOrder> {
  checkMove(order, move);
  const { status, actor, reason, at } = move;
  const entry: StatusEntry = { status, at: at?.toISOString() ?? order.now, by: actor };
  if (reason) entry.reason = reason;

  await moveStock(work, order, move);
  const payStatus = await moveMoney(work, order, entry);
  const { rows } = await sql<LockedOrder & { jobHolderId: string | null }>`
    update orders o set status = ${status}, pay_status = ${payStatus}, pay_by = null,
      handover_code = ${status === 'out_for_delivery' ? newHandoverCode() : null},
      status_log = status_log || ${JSON.stringify([entry])}::jsonb
    where id = ${order.id}
    returning o.*, clock_timestamp() as now,
      (select partner_id from deliveries where id = o.id and status <> 'declined') as job_holder_id
  `.execute(work.db);
  const moved = rows[0] as (typeof rows)[number];
  announceMove(work, moved, entry, moved.jobHolderId);
  return moved;
}
