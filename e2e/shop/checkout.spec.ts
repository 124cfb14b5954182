import { checkScreen, expect, test } from '../support';
import { checkOut, fillCart, ordersOf, quantityOf, stockOf } from './steps';
import { button, shown } from '../support/locators';

test('the cart changes, undoes a removal and survives a restart', async ({ market, openAs }) => {
  const rice = await market.product(await market.vendor(), { name: 'Rice', price: 250, stock: 3 });
  const phone = await openAs(await market.customer(), '/shop');
  await fillCart(phone, [[rice, 2]]);
  await button(phone, 'Increase Rice').click();
  await expect(button(phone, 'Increase Rice')).toBeDisabled();
  await button(phone, 'Remove Rice').click();
  await expect(shown(phone, 'Your cart is empty')).toBeVisible();
  await expect(async () => {
    const undo = await button(phone, 'Undo').boundingBox();
    const checkout = await button(phone, 'Checkout').boundingBox();
    expect(undo.y + undo.height, 'the toast clears the button').toBeLessThan(checkout.y);
  }).toPass();
  await button(phone, 'Undo').click();
  await phone.reload();
  await expect(quantityOf(phone, 'Rice')).toHaveText('3');
  await expect(phone.getByRole('tab', { name: 'Cart, 3' })).toBeVisible();
});

test('two browser tabs fill one cart', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const rice = await market.product(vendor, { name: 'Rice' });
  const beans = await market.product(vendor, { name: 'Beans' });
  const first = await openAs(await market.customer(), `/shop/product/${rice.id}`);
  await expect(button(first, 'Add to cart')).toBeVisible();
  const second = await first.context().newPage();
  await fillCart(second, [[beans, 2]]);

  await expect(button(first, /2 items/)).toBeVisible();
  await button(first, 'Add to cart').click();
  await expect(quantityOf(second, 'Rice')).toHaveText('1');
  await second.reload();
  await expect(second.getByRole('tab', { name: 'Cart, 3' })).toBeVisible();
});

test('a first checkout asks for a name and an address, and keeps the notes', async ({
  market,
  openAs,
}) => {
  const jam = await market.product(await market.vendor(), { name: 'Plum jam' });
  const customer = await market.customer({ name: '' });
  await customer.call('DELETE /addresses/:id', { params: { id: customer.addressId } });
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [[jam, 1]]);
  await checkOut(phone);
  await expect(shown(phone, 'Use at least 2 characters')).toBeVisible();
  await expect(shown(phone, 'Add or choose the address to deliver to')).toBeVisible();
  await checkScreen(phone, 'shop-checkout-first');

  await phone.getByLabel('Delivery notes').fill('Ring twice');
  await button(phone, 'Back').click();
  await button(phone, 'Checkout').click();
  await phone.getByLabel('Your name').fill('Ada Okafor');
  await button(phone, 'Add an address').click();
  await phone.getByLabel('Street and number').fill('9 Fir Lane');
  await phone.getByLabel('Town', { exact: true }).fill('Tualatin');
  await phone.getByLabel('Postcode').fill('97062');
  await button(phone, 'Save address').click();
  await expect(phone.getByRole('radio', { name: '9 Fir Lane' })).toBeChecked();
  await button(phone, 'Place order').click();

  await expect(phone).toHaveURL(/\/shop\/order\//);
  expect(await ordersOf(customer)).toMatchObject([
    { customerName: 'Ada Okafor', notes: 'Ring twice', address: { line1: '9 Fir Lane' } },
  ]);
  await button(phone, 'Back').click();
  await expect(phone).toHaveURL('/shop/orders');
});

test('a changed price and a withdrawn product are shown, and need a second confirmation', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const oil = await market.product(vendor, { name: 'Olive oil', price: 1000 });
  const salt = await market.product(vendor, { name: 'Sea salt' });
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [
    [oil, 1],
    [salt, 1],
  ]);
  await vendor.call('PATCH /vendor/products/:id', {
    params: { id: oil.id },
    body: { price: 1250 },
  });
  await vendor.call('DELETE /vendor/products/:id', { params: { id: salt.id } });

  await checkOut(phone);
  const sheet = phone.getByRole('dialog');
  await expect(sheet.getByText('Olive oil was $10.00 and is now $12.50')).toBeVisible();
  await expect(sheet.getByText('Sea salt')).toBeVisible();
  await expect(sheet.getByText('$15.50')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await button(sheet, 'Confirm and place order').click();
  await expect(phone).toHaveURL(/\/shop\/order\//);
  expect(await ordersOf(customer)).toMatchObject([{ total: 1550, items: [{ name: 'Olive oil' }] }]);
});

test('a checkout whose reply was lost orders once, across a restart', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const flour = await market.product(vendor, { name: 'Flour', stock: 10 });
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [[flour, 2]]);
  await phone.route(
    `${market.url}/orders`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await checkOut(phone);
  await expect(shown(phone, 'We could not confirm your order')).toBeVisible();
  await checkScreen(phone, 'shop-checkout-unsettled');
  await phone.goto('/shop/cart');
  await button(phone, 'Finish the order').click();
  await button(phone, 'Try again').click();

  await expect(phone).toHaveURL(/\/shop\/order\//);
  expect(await ordersOf(customer)).toHaveLength(1);
  expect(await stockOf(vendor, flour)).toBe(8);
});

test('paying online leads to the order that awaits payment', async ({ market, openAs }) => {
  const customer = await market.customer();
  const phone = await openAs(customer, '/shop');
  await fillCart(phone, [[await market.product(await market.vendor()), 1]]);
  await button(phone, 'Checkout').click();
  await phone.getByRole('radio', { name: 'Pay online' }).click();
  await button(phone, 'Place order').click();

  await expect(phone).toHaveURL(/\/shop\/order\//);
  await expect(phone.getByRole('button', { name: /^Pay / })).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([{ payMethod: 'online', payStatus: 'pending' }]);
});

test('without a payment gateway, only cash is offered', async ({ market, openAs }) => {
  const phone = await openAs(await market.customer(), '/shop');
  const config = await market.guest.call('GET /config');
  await phone.route('**/config', (route) =>
    route.fulfill({ json: { ...config, onlinePayment: false } }),
  );
  await fillCart(phone, [[await market.product(await market.vendor()), 1]]);
  await button(phone, 'Checkout').click();
  await expect(phone.getByRole('radio', { name: 'Cash on delivery' })).toBeChecked();
  await expect(phone.getByRole('radio', { name: 'Pay online' })).toBeHidden();
});

test("Order again refills the cart at today's price and stock, and says so", async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const eggs = await market.product(vendor, { name: 'Eggs', price: 400, stock: 5 });
  const customer = await market.customer();
  const order = await market.order(customer, [[eggs, 3]]);
  await market.advance(order, 'delivered', { customer, vendor, partner: await market.partner() });
  await vendor.call('PATCH /vendor/products/:id', {
    params: { id: eggs.id },
    body: { price: 450 },
  });

  const phone = await openAs(customer, `/shop/order/${order.id}`);
  await button(phone, 'Order again').click();
  await expect(quantityOf(phone, 'Eggs')).toHaveText('2');
  await expect(shown(phone, 'Eggs now has only 2 left')).toBeVisible();
  await expect(shown(phone, 'Eggs was $4.00 and is now $4.50')).toBeVisible();
  await checkScreen(phone, 'shop-cart-again');
});
