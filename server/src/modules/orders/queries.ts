import {
  type Dashboard,
  fields,
  holdingStatuses,
  onTheRoadStatuses,
  type Order,
  type OrderDetail,
  orderStatuses,
  type Page,
  type RouteRequest,
  vendorTabStatuses,
} from '@marketplace/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { localDay, startOf } from '../../platform/calendar';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { earnedSince } from '../settlements';
import { countLowStock, findFollowUp } from '../stock';
import { awaitsStockFollowUp } from './actions';
import { type OrderRecord, type Viewer, visibleTo } from './records';

const orderColumns = sql`
  id, number, customer_id, customer_name, vendor_id, store_name, partner_id, items, subtotal,
  delivery_fee, total, pay_method, pay_status, pay_by, address, notes, status, status_log,
  created_at`;

const timeAndNumber = z.tuple([fields.instant, z.int()]);

/** A vendor learns the customer's name and town, and nothing else about the drop. */
function asVendorSees<Seen extends Order>(order: Seen): Seen {
  return { ...order, address: { city: order.address.city }, notes: null };
}

export async function listOrders(
  db: Db,
  viewer: Viewer,
  { limit, cursor, tab, productId }: RouteRequest<'GET /orders'>['query'],
): Promise<Page<Order>> {
  const [time, number] = readCursor(cursor, timeAndNumber) ?? ['infinity', 0];
  const statuses = (tab ? vendorTabStatuses[tab] : orderStatuses).filter(
    (status) => !productId || holdingStatuses.includes(status),
  );
  const newest = sql`order by created_at desc, number desc ${pageLimit(limit)}`;
  const matching = sql`
    select ${orderColumns} from orders o
    where ${visibleTo(viewer)} and (created_at, number) < (${time}::timestamptz, ${number}::bigint)
      ${productId ? sql`and items @> ${JSON.stringify([{ productId }])}::jsonb` : sql``}`;
  const isVendor = viewer.role === 'vendor';
  // A store's index is ordered within each status, so its page is merged from one run a status.
  // The orders that hold a product are open ones, which are few enough to sort.
  const query =
    isVendor && !productId
      ? sql<Order>`
        select page.* from unnest(${statuses}::text[]) as wanted (status),
          lateral (${matching} and o.status = wanted.status ${newest}) page ${newest}`
      : sql<Order>`
        ${matching} ${tab || productId ? sql`and status = any(${statuses}::text[])` : sql``}
        ${newest}`;
  const { rows } = await query.execute(db);
  return toPage(isVendor ? rows.map(asVendorSees) : rows, limit, (row) => [
    row.createdAt,
    row.number,
  ]);
}

type Tracking = NonNullable<OrderDetail['delivery']>;
type TrackedOrder = OrderRecord &
  Omit<Tracking, 'status'> & { deliveryStatus: Tracking['status'] | null };

export async function findOrder(db: Db, viewer: Viewer, id: string): Promise<OrderDetail> {
  const { rows } = await sql<TrackedOrder>`
    select o.*, d.status as delivery_status, d.last_lat, d.last_lng, d.last_at,
      (select name from delivery_partners where id = o.partner_id) as partner_name
    from orders o left join deliveries d on d.id = o.id
    where o.id = ${id} and ${visibleTo(viewer)}`.execute(db);
  const order = rows[0];
  if (!order) throw notFound('order');

  const isCustomer = viewer.role === 'customer';
  const { deliveryStatus: status, partnerName, lastLat, lastLng, lastAt, handoverCode } = order;
  const position =
    isCustomer && onTheRoadStatuses.includes(order.status)
      ? { lastLat, lastLng, lastAt }
      : { lastLat: null, lastLng: null, lastAt: null };
  const delivery = status && { status, partnerName, ...position };
  if (isCustomer) return { ...order, delivery, handoverCode: handoverCode ?? undefined };
  const stockFollowUp = awaitsStockFollowUp(order) ? await findFollowUp(db, id) : undefined;
  return { ...asVendorSees(order), delivery, handoverCode: undefined, stockFollowUp };
}

export async function mayFollowOrder(db: Db, viewer: Viewer, id: string): Promise<boolean> {
  const query = sql`select 1 from orders o where o.id = ${id} and ${visibleTo(viewer)}`;
  return (await query.execute(db)).rows.length > 0;
}

export async function findDashboard(context: Context, vendor: Viewer): Promise<Dashboard> {
  const { db, settings } = context;
  const today = localDay(settings);
  const figures = sql<Omit<Dashboard, 'lowStock'>>`
    select (
      select count(*) from orders o where ${visibleTo(vendor)}
        and status = any(${orderStatuses}::text[]) and created_at >= ${startOf(settings, today)}
    ) as orders_today, (
      select count(*) from orders o where ${visibleTo(vendor)} and status = 'placed'
    ) as pending_orders,
    ${earnedSince(context, vendor.id, sql`${today} - 6`, 'gross')} as revenue7_days`;
  const [{ rows }, lowStock] = await Promise.all([
    figures.execute(db),
    countLowStock(db, vendor.id),
  ]);
  return { ...(rows[0] as (typeof rows)[number]), lowStock };
}
