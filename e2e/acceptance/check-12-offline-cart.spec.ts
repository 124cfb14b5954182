import { fillCart, ordersOf, quantityOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { button, openTab, shown } from '../support/locators';

test('check 12: in airplane mode the cart is intact, and Checkout shows the offline notice', async ({
  market,
  openAs,
}) => {
  const tea = await market.product(await market.vendor(), { name: 'Mint tea' });
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [[tea, 3]]);
  await openTab(phone, 'Home');
  await expect(shown(phone, 'New products')).toBeVisible();

  await phone.context().setOffline(true);
  await openTab(phone, 'Cart');
  await expect(quantityOf(phone, 'Mint tea')).toHaveText('3');
  await expect(phone.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(button(phone, 'Checkout')).toBeDisabled();
  await checkScreen(phone, 'shop-cart-offline');

  await phone.context().setOffline(false);
  await button(phone, 'Checkout').click();
  await expect(button(phone, 'Place order')).toBeEnabled();
  await phone.context().setOffline(true);
  await expect(phone.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(button(phone, 'Place order')).toBeDisabled();

  await phone.context().setOffline(false);
  await button(phone, 'Place order').click();
  await expect(phone).toHaveURL(/\/shop\/order\//);
  expect(await ordersOf(customer)).toHaveLength(1);
});
