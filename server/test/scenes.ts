import type { NewProduct, PayMethod } from '@marketplace/contract';
import type { Fixtures } from '../../test-support/fixtures';
import { figures } from './ledger';
import type { Market } from './market';

type Stage = 'placed' | Parameters<Fixtures['advance']>[1];

interface Details {
  product?: Partial<NewProduct>;
  qty?: number;
  payMethod?: PayMethod;
}

/** New people, and an order between them for 2 of 10 units at 1000, taken as far as the stage. */
export async function orderScene(market: Market, stage: Stage = 'placed', details: Details = {}) {
  const [customer, vendor, partner] = await Promise.all([
    market.customer({ name: 'Ada Customer' }),
    market.vendor(),
    market.partner({ name: 'Pat Partner' }),
  ]);
  const product = await market.product(vendor, details.product);
  const order = await market.order(customer, [[product, details.qty ?? 2]], details.payMethod);
  const params = { id: order.id };
  const pay = (body = {}) => customer.attempt('POST /orders/:id/pay', { params, body });
  if (stage !== 'placed') {
    if (details.payMethod === 'online') await pay();
    await market.advance(order, stage, { customer, vendor, partner });
  }

  return {
    customer,
    vendor,
    partner,
    product,
    order,
    params,
    pay,
    read: (who = customer) => who.call('GET /orders/:id', { params }),
    job: (who = partner) => who.call('GET /deliveries/:id', { params }),
    move: (who, status, more = {}) =>
      who.attempt('POST /orders/:id/status', { params, body: { status, ...more } }),
    moveJob: (status, more = {}, who = partner) =>
      who.attempt('POST /deliveries/:id/status', { params, body: { status, ...more } }),
    reassign: (to) =>
      market.sql(`UPDATE deliveries SET partner_id = '${to.id}', status = 'assigned'
        WHERE id = '${order.id}'`),
    figures: () => figures(vendor, product),
  };
}

/** The messages of the notices that the server's own code has sent to someone about orders. */
export function noticesFor(market: Market, person: { id: string }): string[] {
  return market.events.flatMap((event) =>
    event.type === 'notice' && event.userId === person.id && event.notice.orderId
      ? event.notice.message
      : [],
  );
}

/** Every item of a list, fetched two at a time. */
export async function everyPage(person, key, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await person.call(key, { query: { ...query, limit: 2, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
