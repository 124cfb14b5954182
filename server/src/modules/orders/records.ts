import type { Order, OrderAddress } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import { notFound } from '../../platform/errors';
import type { Caller } from '../../platform/sessions';
import type { Work } from '../../platform/work';

export type Viewer = Pick<Caller, 'id' | 'role'>;

export interface OrderRecord extends Order {
  reachedVendor: boolean;
  commissionPct: number;
  pickupAddress: OrderAddress;
  paymentReference: string | null;
  handoverCode: string | null;
  stockSettled: boolean;
}

export interface LockedOrder extends OrderRecord {
  /** The database's clock, which every server process shares. */
  now: string;
}

/** The orders, aliased as "o", that are this person's to see. */
export function visibleTo({ id, role }: Viewer): RawBuilder<boolean> {
  if (role === 'customer') return sql`o.customer_id = ${id}`;
  if (role === 'vendor') return sql`o.vendor_id = ${id} and o.reached_vendor`;
  return sql`exists (
    select from deliveries where id = o.id and partner_id = ${id} and status <> 'declined')`;
}

/**
 * Every change to an order starts here. It also marks the transaction as the server's own, which
 * the triggers that refuse hand edits let through.
 */
export async function lockOrder(work: Work, id: string, viewer?: Viewer): Promise<LockedOrder> {
  const { rows } = await sql<LockedOrder>`
    select o.*, clock_timestamp() as now, set_config('marketplace.by_server', 'on', true)
    from orders o where o.id = ${id} and ${viewer ? visibleTo(viewer) : sql`true`}
    for no key update`.execute(work.db);
  if (!rows[0]) throw notFound('order');
  return rows[0];
}
