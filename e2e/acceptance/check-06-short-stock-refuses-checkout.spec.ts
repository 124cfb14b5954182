import { checkOut, fillCart, ordersOf, quantityOf, stockOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { button, shown } from '../support/locators';

test('check 6: with stock 1 and 2 in the cart, checkout is refused and the line becomes 1', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const honey = await market.product(vendor, { name: 'Heather honey', stock: 2 });
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [[honey, 2]]);
  await market.order(await market.customer(), [[honey, 1]]);

  await checkOut(phone);

  await expect(shown(phone, 'Heather honey now has only 1 left')).toBeVisible();
  await checkScreen(phone, 'shop-checkout-refused');
  expect(await ordersOf(customer)).toEqual([]);
  expect(await stockOf(vendor, honey)).toBe(1);

  await button(phone, 'Review order').click();
  await button(phone, 'Back').click();
  await expect(quantityOf(phone, 'Heather honey')).toHaveText('1');
  await expect(button(phone, 'Increase Heather honey')).toBeDisabled();
});
