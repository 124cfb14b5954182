import { stockOf } from '../shop/steps';
import { checkScreen, expect, test } from '../support';
import { placedOrder, reachedStep } from './steps';
import { button, shown } from '../support/locators';

test('a declined payment can be retried, and cancelling refunds it', async ({ market, openAs }) => {
  const { vendor, customer } = await placedOrder(market, 'online');
  const vendorsOrders = async () => (await vendor.call('GET /orders')).items;
  const phone = await openAs(customer, '/shop/orders');
  await phone.getByRole('button', { name: 'Pay now' }).click();
  await expect(shown(phone, /^1[45]:\d\d left to pay$/)).toBeVisible();

  await button(phone, 'Demo: decline the payment').click();
  await expect(shown(phone, 'The payment was declined')).toBeVisible();
  expect(await vendorsOrders()).toEqual([]);
  await checkScreen(phone, 'customer-payment-declined');

  await button(phone, 'Try paying again').click();
  await expect(shown(phone, 'Waiting for the store to accept')).toBeVisible();
  expect(await vendorsOrders()).toMatchObject([{ payStatus: 'paid' }]);

  await button(phone, 'Cancel order').click();
  await button(phone, 'Yes, cancel it').click();
  await expect(shown(phone, '$15.00 was refunded')).toBeVisible();

  await button(phone, 'Order again').click();
  await expect(phone).toHaveURL('/shop/cart');
  await expect(button(phone, 'Remove Wildflower honey')).toBeVisible();
});

test('switching to cash sends the order to the store', async ({ market, openAs }) => {
  const { vendor, customer, params } = await placedOrder(market, 'online');
  const phone = await openAs(customer, `/shop/order/${params.id}`);
  await button(phone, 'Switch to cash on delivery').click();

  await expect(shown(phone, 'Cash on delivery')).toBeVisible();
  await expect(button(phone, 'Pay $15.00')).toBeHidden();
  expect(await vendor.call('GET /orders/:id', { params })).toMatchObject({ payMethod: 'cod' });
});

test('an unpaid order is cancelled at its deadline, and its stock returns', async ({
  market,
  openAs,
}) => {
  const { vendor, customer, honey, params } = await placedOrder(market, 'online');
  const phone = await openAs(customer, `/shop/order/${params.id}`);
  await expect(button(phone, 'Pay $15.00')).toBeVisible();

  await market.sql(`UPDATE orders SET pay_by = now() WHERE id = '${params.id}'`);

  await expect(reachedStep(phone, 'Cancelled')).toContainText('Payment was not made in time');
  await expect(shown(phone, 'Not charged')).toBeVisible();
  expect(await stockOf(vendor, honey)).toBe(10);
});
