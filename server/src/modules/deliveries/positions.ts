import { activeDeliveryStatuses, type LocationEvent } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { findDelivery } from './queries';

/** A time further ahead counts as now. Stored as sent, it would make every later one look old. */
const CLOCK_DRIFT_SECONDS = 30;

/** Passes a position on to the customer. One from before pickup, or an outdated one, is dropped. */
export async function recordPosition(
  { db, events }: Context,
  partnerId: string,
  { orderId, lat, lng, at }: LocationEvent,
): Promise<void> {
  const { rows } = await sql<{ lastAt: string }>`
    update deliveries set last_lat = ${lat}, last_lng = ${lng}, last_at = fix.at
    from (
      select case when sent > now() + make_interval(secs => ${CLOCK_DRIFT_SECONDS})
        then date_trunc('milliseconds', now()) else sent end as at
      from (select ${new Date(at)}::timestamptz as sent) phone) fix
    where id = ${orderId} and partner_id = ${partnerId} and status = 'picked_up'
      and (last_at is null or last_at <= fix.at)
    returning last_at`.execute(db);
  if (rows[0]) {
    events.publish([{ type: 'location', event: { orderId, lat, lng, at: rows[0].lastAt } }]);
    return;
  }
  const { status } = await findDelivery(db, partnerId, orderId);
  if (!activeDeliveryStatuses.includes(status)) {
    throw new Refusal('out_of_turn', 'This delivery is not active');
  }
}
