import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/work';
import { type LockedOrder, lockOrder, moveOrder } from '../orders';

const MOST_IN_ONE_RUN = 200;

export const isOverdue = ({ payBy, now }: LockedOrder): boolean => payBy !== null && payBy <= now;

/** Looks again under each order's lock, where a payment or another process may have come first. */
export async function expireUnpaidOrders(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('orders')
    .select('id')
    .where('payBy', '<=', sql<string>`now()`)
    .orderBy('payBy')
    .limit(MOST_IN_ONE_RUN)
    .execute();
  for (const { id } of due) {
    await transact(context, async (work) => {
      const order = await lockOrder(work, id);
      if (!isOverdue(order)) return;
      const reason = 'Payment was not made in time';
      await moveOrder(work, order, { status: 'cancelled', actor: 'system', reason });
    });
  }
}
