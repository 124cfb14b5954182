import type { PayMethod } from '@marketplace/contract';
import type { Locator, Page } from '@playwright/test';
import { storeAddress } from '../../test-support/fixtures';
import type { Market } from '../support';
import { button } from '../support/locators';

/** A phone at the store, with location allowed. */
export const atTheStore = {
  permissions: ['geolocation'],
  geolocation: { latitude: storeAddress.lat, longitude: storeAddress.lng },
};

/** An order for two of a store's ten jars of honey at $6.00, $15.00 with delivery. */
export async function placedOrder(market: Market, payMethod?: PayMethod) {
  const [vendor, customer] = await Promise.all([
    market.vendor({ storeName: 'Orchard Lane Provisions and Fine Preserves' }),
    market.customer({ name: 'Alexandria Montgomery-Okonkwo' }),
  ]);
  const honey = await market.product(vendor, { name: 'Wildflower honey', price: 600, stock: 10 });
  const order = await market.order(customer, [[honey, 2]], payMethod);
  return { vendor, customer, honey, order, params: { id: order.id } };
}

export async function orderOnTheRoad(market: Market) {
  const [placed, partner] = await Promise.all([placedOrder(market), market.partner()]);
  await market.advance(placed.order, 'out_for_delivery', { ...placed, partner });
  return { ...placed, partner };
}

/** A step of the timeline that has been reached, and so has a time. */
export const reachedStep = (phone: Page, label: string): Locator =>
  phone.getByRole('listitem', { name: new RegExp(`^${label}, .*\\d:\\d\\d`) });

export async function readHandoverCode(phone: Page): Promise<string> {
  const spoken = await phone
    .getByRole('img', { name: 'Your handover code' })
    .getAttribute('aria-label');
  return spoken?.replace(/\D/g, '') ?? '';
}

export async function enterCode(phone: Page, code: string): Promise<void> {
  await phone.getByLabel('Customer’s code').fill(code);
  await button(phone, 'Confirm delivery').click();
}
