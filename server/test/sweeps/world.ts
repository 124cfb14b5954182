import sharp from 'sharp';
import { apiClient } from '../../../test-support/api-client';
import { homeAddress } from '../../../test-support/fixtures';
import { startSession } from '../../src/platform/sessions';
import type { Market } from '../market';

export const picture = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .png()
  .toBuffer();

export function upload(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.png');
  return form;
}

/** The same person on a new sign-in, so that signing out spoils nothing for the next request. */
export async function signedInAgain(market: Market, person) {
  const token = await startSession(market.context.db, person.id);
  return { ...person, ...apiClient(market.url, token), token };
}

/** A customer, a vendor and a partner with two of most things, and an order on the road. */
export async function buildWorld(market: Market) {
  const [customer, vendor, partner] = await Promise.all([
    market.customer(),
    market.vendor(),
    market.partner(),
  ]);
  const people = { customer, vendor, partner };
  const addAddress = () => customer.call('POST /addresses', { body: homeAddress });
  const addProduct = (details = {}) => market.product(vendor, details);
  const product = await addProduct({ stock: 100_000, cost: 987_654, sku: 'OWN-SKU' });
  await Promise.all([addAddress(), addProduct({ stock: 1 }), addProduct({ stock: 2 })]);

  const addOrder = (payMethod = 'cod') => market.order(customer, [[product, 1]], payMethod);
  async function orderAt(stage, rider = partner) {
    const order = await addOrder();
    await market.advance(order, stage, { ...people, partner: rider });
    return order;
  }

  await orderAt('delivered');
  await market.sql(`UPDATE settlements SET status = 'paid'
    WHERE payee_id IN ('${vendor.id}', '${partner.id}')`);
  await orderAt('delivered');
  const onTheRoad = await orderAt('out_for_delivery');
  const { url: photo } = await vendor.call('POST /photos', { body: upload(picture) });
  return {
    market,
    ...people,
    product,
    photo,
    onTheRoad,
    addAddress,
    addProduct,
    addOrder,
    orderAt,
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
