import {
  activeDeliveryStatuses,
  type Delivery,
  deliveryStatuses,
  fields,
  limits,
  type Order,
  type OrderAddress,
  type Page,
  type RouteRequest,
} from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { distanceKm } from '../geo';

type Derived = 'store' | 'dropCity' | 'distanceKm' | 'itemCount' | 'collect' | 'customer';
type JobRow = Omit<Delivery, Derived | 'attemptsLeft'> &
  Pick<
    Order,
    'storeName' | 'customerName' | 'address' | 'notes' | 'items' | 'payMethod' | 'total'
  > & {
    pickupAddress: OrderAddress;
    storePhone: string | null;
    customerPhone: string | null;
    wrongCodes: number;
  };

const timeAndId = z.tuple([fields.instant, fields.id]);

/** An erased person's address has no point, which leaves no distance to tell. */
function tripKm(from: OrderAddress, to: OrderAddress): number {
  if (from.lat === undefined || from.lng === undefined) return 0;
  if (to.lat === undefined || to.lng === undefined) return 0;
  const km = distanceKm({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
  return Math.round(km * 10) / 10;
}

function asPartnerSees(job: JobRow): Delivery {
  const { status, address, pickupAddress, notes } = job;
  const isActive = activeDeliveryStatuses.includes(status);
  const takesCash = job.payMethod === 'cod' && status !== 'declined' && status !== 'failed';
  return {
    ...job,
    store: { name: job.storeName, phone: isActive ? job.storePhone : null, address: pickupAddress },
    dropCity: address.city ?? '',
    distanceKm: tripKm(pickupAddress, address),
    itemCount: job.items.reduce((sum, item) => sum + item.qty, 0),
    collect: takesCash ? job.total : null,
    customer: isActive
      ? { name: job.customerName, phone: job.customerPhone, address, notes }
      : null,
    attemptsLeft: job.lockedUntil ? 0 : limits.handoverAttempts - job.wrongCodes,
  };
}

async function describeJobs(db: Db, jobs: RawBuilder<unknown>): Promise<Delivery[]> {
  const { rows } = await sql<JobRow>`
    select d.id, d.partner_id, d.status, d.fee, d.wrong_codes, d.last_lat, d.last_lng, d.last_at,
      d.assigned_at, case when d.locked_until > now() then d.locked_until end as locked_until, o.*
    from (${jobs}) d, lateral (
      select number as order_number, status as order_status, store_name, pickup_address,
        customer_name, address, notes, items, pay_method, total,
        (select phone from vendors where id = vendor_id) as store_phone,
        (select phone from users where id = customer_id) as customer_phone
      from orders where id = d.id limit 1) o
    order by d.assigned_at desc, d.id desc`.execute(db);
  return rows.map(asPartnerSees);
}

export async function findDelivery(db: Db, partnerId: string, id: string): Promise<Delivery> {
  const own = sql`select * from deliveries where id = ${id} and partner_id = ${partnerId}`;
  const [delivery] = await describeJobs(db, own);
  if (!delivery) throw notFound('delivery');
  return delivery;
}

export async function listDeliveries(
  db: Db,
  partnerId: string,
  { limit, cursor, status }: RouteRequest<'GET /deliveries'>['query'],
): Promise<Page<Delivery>> {
  const [time, id] = readCursor(cursor, timeAndId) ?? ['infinity', partnerId];
  const statuses =
    status === 'active' ? activeDeliveryStatuses : status ? [status] : deliveryStatuses;
  const newest = sql`order by assigned_at desc, id desc ${pageLimit(limit)}`;
  const page = sql`
    select page.* from unnest(${statuses}::text[]) as wanted (status), lateral (
      select * from deliveries
      where partner_id = ${partnerId} and status = wanted.status
        and (assigned_at, id) < (${time}::timestamptz, ${id}::uuid) ${newest}
    ) page ${newest}`;
  return toPage(await describeJobs(db, page), limit, (job) => [job.assignedAt, job.id]);
}
