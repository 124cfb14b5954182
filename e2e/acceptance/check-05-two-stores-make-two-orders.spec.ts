import { fillCart, ordersOf, stockOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { button, openTab, shown } from '../support/locators';

test("check 5: a cash checkout from two stores makes two orders, and each store's stock falls", async ({
  market,
  openAs,
}) => {
  const dairy = await market.vendor({ storeName: 'Hill Dairy' });
  const chemist = await market.vendor({ storeName: 'Corner Chemist' });
  const butter = await market.product(dairy, { name: 'Salted butter', price: 450, stock: 10 });
  const soap = await market.product(chemist, { name: 'Olive soap', price: 700, stock: 4 });
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');

  await fillCart(phone, [
    [butter, 2],
    [soap, 1],
  ]);
  await expect(shown(phone, '$16.00')).toBeVisible();
  await checkScreen(phone, 'shop-cart');

  await button(phone, 'Checkout').click();
  await expect(phone.getByRole('radio', { name: 'Cash on delivery' })).toBeChecked();
  await expect(shown(phone, 'Delivery fee')).toHaveCount(2);
  await expect(shown(phone, '$22.00')).toBeVisible();
  await checkScreen(phone, 'shop-checkout');
  await button(phone, 'Place order').click();

  await expect(phone).toHaveURL('/shop/orders');
  await expect(phone.getByRole('button', { name: 'Hill Dairy' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Corner Chemist' })).toBeVisible();
  expect((await ordersOf(customer)).toSorted((a, b) => a.total - b.total)).toMatchObject([
    { vendorId: chemist.id, payMethod: 'cod', total: 1000 },
    { vendorId: dairy.id, payMethod: 'cod', total: 1200 },
  ]);
  expect([await stockOf(dairy, butter), await stockOf(chemist, soap)]).toEqual([8, 3]);

  await openTab(phone, 'Cart');
  await expect(shown(phone, 'Your cart is empty')).toBeVisible();
  await expect(button(phone, 'Checkout')).toBeDisabled();
  await checkScreen(phone, 'shop-cart-empty');
});
