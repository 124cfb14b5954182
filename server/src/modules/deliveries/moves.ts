import {
  type DeliveryStatus,
  deliveryTransitions,
  fields,
  limits,
  type OrderStatus,
  type RouteRequest,
} from '@marketplace/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database';
import { invalidField, notFound, Refusal, violates } from '../../platform/errors';
import { transact, type Work } from '../../platform/work';
import { announceChange, lockOrder, moveOrder, setPartner, spoken } from '../orders';
import { checkHandoverCode } from './handover';

/** The moves that a job's new status makes its order take. */
const ORDER_MOVES: Partial<Record<DeliveryStatus, OrderStatus[]>> = {
  picked_up: ['picked_up', 'out_for_delivery'],
  delivered: ['delivered'],
  failed: ['failed'],
};

function lockDelivery(
  work: Work,
  id: string,
): Promise<Selectable<Tables['deliveries']> | undefined> {
  return work.db
    .selectFrom('deliveries')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Positions are kept only between pickup and the end, so every move clears the last one. */
async function saveStatus(work: Work, id: string, status: DeliveryStatus): Promise<void> {
  try {
    await work.db
      .updateTable('deliveries')
      .set({ status, lastLat: null, lastLng: null, lastAt: null, lockedUntil: null })
      .where('id', '=', id)
      .where('status', '<>', 'declined')
      .execute();
  } catch (error) {
    if (!violates(error, 'deliveries_one_active')) throw error;
    throw new Refusal('conflict', 'Finish your active delivery before you accept another');
  }
}

async function requireOnline(work: Work, partnerId: string): Promise<void> {
  const { online } = await work.db
    .selectFrom('deliveryPartners')
    .select('online')
    .where('id', '=', partnerId)
    .executeTakeFirstOrThrow();
  if (!online) throw new Refusal('conflict', 'Go online to accept a job');
}

/** A partner's move. Returns the refusal of a wrong handover code, to be thrown after the commit. */
export async function changeDeliveryStatus(
  work: Work,
  partnerId: string,
  id: string,
  { status, code, reason }: RouteRequest<'POST /deliveries/:id/status'>['body'],
  at?: Date,
): Promise<Refusal | undefined> {
  const job = await lockDelivery(work, id);
  if (job?.partnerId !== partnerId) throw notFound('delivery');
  if (!deliveryTransitions[job.status].includes(status)) {
    const message = `This job is ${spoken(job.status)}, so it cannot be marked as ${spoken(status)}`;
    throw new Refusal('out_of_turn', message);
  }
  let order = await lockOrder(work, id);

  if (status === 'accepted') {
    await requireOnline(work, partnerId);
    await setPartner(work, id, partnerId);
  } else if (status === 'declined') {
    work.emit({ type: 'leave', userId: partnerId, orderId: id });
  } else if (status === 'picked_up' && order.status !== 'ready') {
    throw new Refusal('out_of_turn', 'The store has not marked this order as ready yet');
  } else if (status === 'delivered') {
    const refusal = await checkHandoverCode(work, order, job, code);
    if (refusal) return refusal;
  }

  await saveStatus(work, id, status);
  const mover = { actor: 'partner', actorId: partnerId, reason, at } as const;
  const orderMoves = ORDER_MOVES[status] ?? [];
  for (const next of orderMoves) order = await moveOrder(work, order, { ...mover, status: next });
  if (orderMoves.length === 0) {
    announceChange(work, order);
    work.emit({ type: 'changed', userId: partnerId, topics: ['deliveries'] });
  }
  return undefined;
}

/** The operator fails an accepted, unfinished order when there is no partner to do it. */
export async function failOrder(context: Context, orderId: string, typed: string): Promise<void> {
  const id = fields.id.safeParse(orderId).data;
  if (!id) throw notFound('order');
  const reason = fields.requiredText(limits.note).safeParse(typed).data;
  if (!reason) throw invalidField('reason', `Give a reason of up to ${limits.note} characters`);

  await transact(context, async (work) => {
    await lockDelivery(work, id);
    const order = await lockOrder(work, id);
    await moveOrder(work, order, { status: 'failed', actor: 'operator', reason });
    // Also when no delivery was found above: one may have been assigned while the lock was awaited.
    await saveStatus(work, id, 'failed');
  });
}
