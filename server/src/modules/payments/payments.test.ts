import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/database';
import { queueBehind } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { noticesFor, orderScene } from '../../../test/scenes';
import { transact } from '../../platform/work';
import { placeOrders } from '../orders';
import { payOrder } from '.';
import { expireUnpaidOrders } from './expiry';

const market = sharedMarket();
const unpaid = (stage = 'placed') => orderScene(market, stage, { payMethod: 'online' });
const setDeadline = (order, when = 'now()') =>
  `UPDATE orders SET pay_by = ${when} - interval '1 ms' WHERE id = '${order.id}'`;

test('an unpaid order holds stock for 15 minutes, hidden from the vendor', async () => {
  const { vendor, order, params, move, figures } = await unpaid();
  expect(Date.parse(order.payBy) - Date.parse(order.createdAt)).toBe(900_000);
  expect(await figures()).toEqual([10, 2, 8]);
  expect((await vendor.call('GET /orders')).items).toEqual([]);
  expect((await vendor.attempt('GET /orders/:id', { params })).status).toBe(404);
  expect((await move(vendor, 'accepted')).status).toBe(404);
  expect(noticesFor(market, vendor)).toEqual([]);
});

test('a declined payment keeps its deadline, and paying twice charges once', async () => {
  const { vendor, order, pay, read } = await unpaid();
  const declined = await pay({ outcome: 'failed' });
  expect(declined.body).toMatchObject({
    status: 'placed',
    payStatus: 'failed',
    payBy: order.payBy,
  });

  const answers = [...(await Promise.all([pay(), pay()])), await pay({ outcome: 'failed' })];
  for (const { body } of answers) expect(body).toMatchObject({ payStatus: 'paid', payBy: null });
  expect(noticesFor(market, vendor)).toEqual([`New order #${order.number} for $20.00`]);
  expect((await read(vendor)).status).toBe('placed');
  expect((await pay({ payMethod: 'cod' })).body.message).toBe('This order is already paid');
});

test('switching to cash sends the order to the vendor', async () => {
  const { vendor, pay, move } = await unpaid();
  await pay({ outcome: 'failed' });
  for (const { body } of [await pay({ payMethod: 'cod' }), await pay({ payMethod: 'cod' })]) {
    expect(body).toMatchObject({ payMethod: 'cod', payStatus: 'pending', payBy: null });
  }
  expect(noticesFor(market, vendor)).toHaveLength(1);
  expect((await pay()).status).toBe(409);
  expect((await move(vendor, 'accepted')).status).toBe(200);
});

test('an order past its deadline is cancelled by the server, with its stock restored', async () => {
  const { customer, vendor, order, pay, read, figures } = await unpaid();
  await market.sql(setDeadline(order));
  await expect.poll(async () => (await read()).status).toBe('cancelled');

  expect((await read()).statusLog.at(-1)).toMatchObject({ by: 'system' });
  expect(await figures()).toEqual([10, 0, 10]);
  expect(noticesFor(market, customer)).toEqual([expect.stringContaining('not made in time')]);
  expect(noticesFor(market, vendor)).toEqual([]);
  expect((await vendor.call('GET /orders')).items).toEqual([]);
  expect((await pay()).status).toBe(409);
});

test.each([{}, { payMethod: 'cod' }])(
  '%j is too late even before the job runs',
  async (payment) => {
    const { customer, product } = await unpaid();
    const lines = [{ productId: product.id, qty: 1, price: product.price }];
    // One transaction, so the job cannot see the order.
    const attempt = transact(market.context, async (work) => {
      const cart = { addressId: customer.addressId, payMethod: 'online', lines };
      const buyer = { id: customer.id, name: '' };
      const [order] = await placeOrders(work, buyer, cart, new Date(Date.now() - 901_000));
      await payOrder(work, customer.id, order.id, payment);
    });
    await expect(attempt).rejects.toThrow('The time to pay for this order has run out');
  },
);

test('several processes expire an order once', async () => {
  const { customer, order, read, figures } = await unpaid();
  await market.sql(setDeadline(order));
  await Promise.all([1, 2, 3].map(() => expireUnpaidOrders(market.context)));
  expect((await read()).statusLog).toHaveLength(2);
  expect(await figures()).toEqual([10, 0, 10]);
  await expect.poll(() => noticesFor(market, customer)).toHaveLength(1);
});

test.runIf(onPostgres)('an expiry that waits behind a payment leaves the order alone', async () => {
  const { order, read } = await unpaid();
  // The deadline is seen to pass while the payment's transaction is still open.
  const paying = `${setDeadline(order)}; COMMIT; BEGIN; SET LOCAL marketplace.by_server = 'on';
    UPDATE orders SET pay_by = NULL, pay_status = 'paid' WHERE id = '${order.id}'`;
  await queueBehind(market, paying, () => expireUnpaidOrders(market.context));
  expect(await read()).toMatchObject({ status: 'placed', payStatus: 'paid' });
});

test.runIf(onPostgres)('a payment that waits while the deadline passes is refused', async () => {
  const { order, pay, read } = await unpaid();
  const [{ status }] = await queueBehind(market, setDeadline(order), pay);
  expect(status).toBe(409);
  await expect.poll(read).toMatchObject({ status: 'cancelled', payStatus: 'pending' });
});

test.each([
  ['rejected', 'placed', ({ move, vendor }) => move(vendor, 'rejected', { reason: 'Closed' })],
  ['cancelled', 'placed', ({ move, customer }) => move(customer, 'cancelled')],
  ['failed', 'out_for_delivery', ({ moveJob }) => moveJob('failed', { reason: 'Flat tyre' })],
])('a paid order that is %s is refunded', async (status, stage, end) => {
  const scene = await unpaid(stage);
  await scene.pay();
  await end(scene);
  expect(await scene.read()).toMatchObject({ status, payStatus: 'refunded' });
  expect((await scene.pay()).status).toBe(409);
});

describe('without a gateway', () => {
  test('a checkout takes cash only', async () => {
    const { customer, product } = await orderScene(market);
    const context = { ...market.context, settings: { ...market.context.settings, demo: false } };
    const lines = [{ productId: product.id, qty: 1, price: product.price }];
    const cart = { addressId: customer.addressId, payMethod: 'online', lines };
    const attempt = transact(context, (work) => placeOrders(work, customer.user, cart));
    await expect(attempt).rejects.toThrow('Only cash on delivery is available');
  });
});
