import { placedOrder } from './orders/steps';
import { fillCart, quantityOf } from './shop/steps';
import { expect, test } from './support';
import { button, shown } from './support/locators';
import { stockRow } from './support/seller-steps';

/** The second half lands on whatever the first half has put there. */
async function doubleTap(page, control, between) {
  await control.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    if (clickCount === 1) await expect(between).toBeVisible();
  }
}

test('a double tap on Accept takes one step, and one on a row leaves its sheet open', async ({
  market,
  openAs,
}) => {
  const { vendor, order, params } = await placedOrder(market);
  const phone = await openAs(vendor, `/sell/order/${order.id}`);
  const next = phone.getByRole('button', { name: 'Mark preparing', disabled: false });
  await doubleTap(phone, button(phone, 'Accept'), next);
  await expect(next).toBeEnabled();

  await phone.goto('/sell/stock');
  const sheet = phone.getByRole('dialog');
  await doubleTap(phone, stockRow(phone, 'Wildflower honey'), sheet);
  await expect(button(sheet, 'Save')).toBeEnabled();
  expect((await vendor.call('GET /orders/:id', { params })).status).toBe('accepted');
});

test('a double tap on plus adds two, and one on the bin removes one line', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const fig = await market.product(vendor, { name: 'Fig' });
  await market.product(vendor, { name: 'Plum' });
  const phone = await openAs(await market.customer(), `/shop/store/${vendor.id}`);
  await doubleTap(phone, button(phone, 'Add Plum to cart'), button(phone, 'Increase Plum'));
  await expect(quantityOf(phone, 'Plum')).toHaveText('2');

  await fillCart(phone, [[fig, 1]]);
  await doubleTap(phone, button(phone, 'Remove Plum'), shown(phone, 'Removed Plum'));
  await expect(button(phone, 'Remove Fig')).toBeVisible();
});
