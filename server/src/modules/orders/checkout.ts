import type { Checkout, Order, PostalAddress } from '@marketplace/contract';
import { sql } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import { invalidField, notFound } from '../../platform/errors';
import { paymentGateway } from '../../platform/payment-gateway';
import type { Work } from '../../platform/work';
import { holdGoods } from '../stock';
import { announceNewOrder } from './announcements';
import { checkCart, checkRange, type Offer, type Wanted } from './checkout-problems';

type StorePart = Pick<Offer, 'vendorId' | 'storeName' | 'commissionPct' | 'pickupAddress'> &
  Pick<Order, 'id' | 'items' | 'subtotal'>;
type SharedPart = Omit<Order, keyof StorePart | 'number' | 'total'>;

interface Shelves {
  now: string;
  address: PostalAddress | null;
  offers: Offer[] | null;
}

function mergeLines(lines: Checkout['lines']): Wanted[] {
  const cart = new Map<string, Wanted>();
  for (const { productId, qty, price } of lines) {
    const wanted = cart.get(productId) ?? { productId, qty: 0, seenPrices: [] };
    wanted.qty += qty;
    wanted.seenPrices.push(price);
    cart.set(productId, wanted);
  }
  return [...cart.values()];
}

/**
 * Locks the products in id order, and reads all that a checkout needs in the same round trip.
 * The customer's row is held too, so that an erasure comes wholly before or after.
 */
async function lockShelves(
  work: Work,
  customerId: string,
  addressId: string,
  cart: Wanted[],
): Promise<Shelves> {
  const { rows } = await sql<Shelves>`
    select now(), (
      select to_json(a) from (
        select label, line1, line2, city, postcode, lat, lng, approximate
        from users u join addresses a on a.user_id = u.id
        where u.id = ${customerId} and a.id = ${addressId} and u.erased_at is null
        for key share of u) a
    ) as address, (
      select json_agg(offer)
      from unnest(${cart.map((wanted) => wanted.productId).sort()}::uuid[]) as wanted (id), lateral (
        select p.id, p.name, p.price, p.stock, p.photos[1] as photo,
          p.active and not p.archived as "onSale", v.id as "vendorId", v.store_name as "storeName",
          v.is_open and v.status = 'approved' as "storeOpen",
          v.commission_pct as "commissionPct", v.pickup_address as "pickupAddress"
        from products p join vendors v on v.id = p.vendor_id
        where p.id = wanted.id for no key update of p) offer
    ) as offers`.execute(work.db);
  return rows[0] as Shelves;
}

function splitByStore(cart: Wanted[], offers: Map<string, Offer>): StorePart[] {
  const parts = new Map<string, StorePart>();
  for (const { productId, qty } of cart) {
    const offer = offers.get(productId) as Offer;
    const { name, price, photo, vendorId, storeName, commissionPct, pickupAddress } = offer;
    const store = { vendorId, storeName, commissionPct, pickupAddress };
    const part = parts.get(vendorId) ?? { id: timeOrderedId(), items: [], subtotal: 0, ...store };
    part.items.push({ productId, name, price, qty, photo });
    part.subtotal += price * qty;
    parts.set(vendorId, part);
  }
  return [...parts.values()];
}

async function insertOrders(work: Work, parts: StorePart[], shared: SharedPart): Promise<Order[]> {
  const { rows } = await sql<Pick<Order, 'number' | 'total'>>`
    insert into orders (id, vendor_id, store_name, commission_pct, pickup_address, items, subtotal,
      customer_id, customer_name, address, notes, delivery_fee, pay_method, pay_by, reached_vendor,
      status_log, created_at)
    select part.*, ${shared.customerId}, ${shared.customerName}, ${JSON.stringify(shared.address)},
      ${shared.notes}, ${shared.deliveryFee}, ${shared.payMethod}, ${shared.payBy}, ${!shared.payBy},
      ${JSON.stringify(shared.statusLog)}, ${shared.createdAt}
    from json_to_recordset(${JSON.stringify(parts)}) as part (id uuid, "vendorId" uuid,
      "storeName" text, "commissionPct" numeric, "pickupAddress" jsonb, items jsonb, subtotal bigint)
    returning number, total`.execute(work.db);
  return rows.map((row, index) => ({ ...shared, ...(parts[index] as StorePart), ...row }));
}

/** One order for each store in the cart, or a refusal and none. `at` backdates them. */
export async function placeOrders(
  work: Work,
  customer: { id: string; name: string },
  { addressId, payMethod, notes, lines }: Checkout,
  at?: Date,
): Promise<Order[]> {
  const { settings } = work;
  if (payMethod === 'online' && !paymentGateway(settings)) {
    throw invalidField('payMethod', 'Only cash on delivery is available');
  }
  const cart = mergeLines(lines);
  const shelves = await lockShelves(work, customer.id, addressId, cart);
  if (!shelves.address) throw notFound('address');
  const offers = new Map(shelves.offers?.map((offer) => [offer.id, offer]));
  checkCart(cart, offers);
  checkRange([...offers.values()], shelves.address, settings.deliveryRangeKm);

  const createdAt = at?.toISOString() ?? shelves.now;
  const deadline = Date.parse(createdAt) + settings.paymentWindowSeconds * 1000;
  const parts = splitByStore(cart, offers);
  const shared: SharedPart = {
    customerId: customer.id,
    customerName: customer.name,
    partnerId: null,
    address: shelves.address,
    notes: notes || null,
    deliveryFee: settings.deliveryFee,
    payMethod,
    payStatus: 'pending',
    payBy: payMethod === 'online' ? new Date(deadline).toISOString() : null,
    status: 'placed',
    statusLog: [{ status: 'placed', at: createdAt, by: 'customer' }],
    createdAt,
  };
  const [orders] = await Promise.all([
    insertOrders(work, parts, shared),
    holdGoods(work, parts, { actor: 'customer', actorId: customer.id, at }),
  ]);

  work.emit({ type: 'changed', userId: customer.id, topics: ['orders'] });
  if (payMethod === 'cod') for (const order of orders) announceNewOrder(work, order);
  return orders;
}
