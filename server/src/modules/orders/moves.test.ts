import { orderStatuses } from '@marketplace/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/database';
import { queueBehind } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { noticesFor, orderScene } from '../../../test/scenes';

const market = sharedMarket();
const reason = 'Oven is down';

test('an order’s way to the door is logged, told and taken off the shelf', async () => {
  const { customer, vendor, partner, order, read, figures } = await orderScene(market, 'delivered');
  const delivered = await read();

  expect(delivered).toMatchObject({
    status: 'delivered',
    payStatus: 'paid',
    partnerId: partner.id,
  });
  expect(delivered.statusLog.map(({ status, by }) => `${status} by ${by}`)).toEqual([
    'placed by customer',
    'accepted by vendor',
    'preparing by vendor',
    'ready by vendor',
    'picked_up by partner',
    'out_for_delivery by partner',
    'delivered by partner',
  ]);
  expect(await figures()).toEqual([8, 0, 8]);
  expect(noticesFor(market, customer)).toEqual(
    [
      'was accepted',
      'is being prepared',
      'is ready for pickup',
      'is out for delivery',
      'was delivered',
    ].map((news) => `Your order from ${vendor.storeName} ${news}`),
  );
  expect(noticesFor(market, vendor).slice(1)).toEqual([
    `Order #${order.number} is out for delivery`,
    `Order #${order.number} was delivered`,
  ]);
});

test.each([
  ['placed', ['cancelled'], ['accepted', 'rejected']],
  ['accepted', [], ['preparing']],
  ['preparing', [], ['ready']],
  ['ready', [], []],
  ['out_for_delivery', [], []],
  ['delivered', [], []],
])('from %s, every move but %j and %j is refused', async (stage, byCustomer, byVendor) => {
  const { customer, vendor, move, read } = await orderScene(market, stage);
  const before = await read();
  for (const [who, allowed] of [
    [customer, byCustomer],
    [vendor, byVendor],
  ]) {
    for (const status of orderStatuses.filter((one) => !allowed.includes(one))) {
      expect([403, 409], status).toContain((await move(who, status, { reason })).status);
    }
  }
  expect(await read()).toEqual(before);
});

test('another role’s move is 403, and one out of turn is 409', async () => {
  const { customer, move } = await orderScene(market, 'accepted');
  expect((await move(customer, 'preparing')).body.code).toBe('wrong_role');
  expect((await move(customer, 'cancelled')).body).toEqual({
    code: 'out_of_turn',
    message: 'This order is accepted, so it cannot be marked as cancelled',
  });
});

test('rejecting needs a reason, restores stock and tells the customer', async () => {
  const { customer, vendor, product, move, figures } = await orderScene(market);
  expect((await move(vendor, 'rejected', { reason: ' ' })).body.fields).toHaveProperty('reason');
  expect(await figures()).toEqual([10, 2, 8]);

  const { body } = await move(vendor, 'rejected', { reason });
  expect(body.statusLog.at(-1)).toMatchObject({ status: 'rejected', by: 'vendor', reason });
  expect(await figures()).toEqual([10, 0, 10]);
  const { items } = await vendor.call('GET /stock-moves', { query: { productId: product.id } });
  expect(items[0]).toMatchObject({ reason: 'cancel', kind: 'released', delta: 2 });
  expect(noticesFor(market, customer)).toEqual([
    `Your order from ${vendor.storeName} was rejected: ${reason}`,
  ]);
});

test('"none left" drops on hand to what other orders hold', async () => {
  const { customer, vendor, product, move, figures } = await orderScene(market);
  await market.order(customer, [[product, 3]]);
  const noneLeft = [product.id];
  expect((await move(customer, 'cancelled', { noneLeft })).status).toBe(400);
  expect((await move(vendor, 'rejected', { reason, noneLeft: [vendor.id] })).status).toBe(400);
  expect((await move(vendor, 'rejected', { reason, noneLeft })).status).toBe(200);
  expect(await figures()).toEqual([3, 3, 0]);
});

test('cancelling restores stock and tells the vendor alone', async () => {
  const { customer, vendor, order, move, figures } = await orderScene(market);
  expect((await move(customer, 'cancelled')).body.status).toBe('cancelled');
  expect(await figures()).toEqual([10, 0, 10]);
  expect(noticesFor(market, vendor).at(-1)).toBe(`Order #${order.number} was cancelled`);
  expect(noticesFor(market, customer)).toEqual([]);
});

test('a reject and a cancel together restock once', async () => {
  const { customer, vendor, order, move, figures } = await orderScene(market);
  const both = [() => move(vendor, 'rejected', { reason }), () => move(customer, 'cancelled')];
  const answers = await (onPostgres
    ? queueBehind(market, `SELECT FROM orders WHERE id = '${order.id}' FOR UPDATE`, ...both)
    : Promise.all(both.map((start) => start())));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await figures()).toEqual([10, 0, 10]);
});

describe('after a failed delivery', () => {
  const answer = ({ vendor, params }, productIds) =>
    vendor.attempt('POST /orders/:id/stock-follow-up', { params, body: { productIds } });

  test('goods that came back can be written off, once', async () => {
    const scene = await orderScene(market, 'out_for_delivery');
    const { vendor, product, moveJob, read, figures } = scene;
    expect((await answer(scene, [product.id])).status).toBe(409);
    await moveJob('failed', { reason: 'Nobody home' });

    expect(await figures()).toEqual([10, 0, 10]);
    expect(noticesFor(market, vendor).at(-1)).toContain('could not be delivered: Nobody home');
    expect((await read(vendor)).stockFollowUp).toEqual({
      kind: 'write_off',
      lines: [{ productId: product.id, name: 'Oat milk', qty: 2 }],
    });
    expect(await read()).not.toHaveProperty('stockFollowUp');

    const answers = await Promise.all([answer(scene, [product.id]), answer(scene, [product.id])]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await figures()).toEqual([8, 0, 8]);
    expect(await read(vendor)).not.toHaveProperty('stockFollowUp');
  });

  test('before pickup, the vendor is asked whether any are left', async () => {
    const scene = await orderScene(market, 'preparing');
    const { vendor, partner, product, order, moveJob, read, figures } = scene;
    await market.assign(order, partner);
    await moveJob('accepted');
    await moveJob('failed', { reason: 'The store has none' });

    expect(await figures()).toEqual([10, 0, 10]);
    expect((await read(vendor)).stockFollowUp.kind).toBe('none_left');
    await answer(scene, [product.id]);
    expect(await figures()).toEqual([0, 0, 0]);
  });
});

test.each([
  [`UPDATE orders SET status = 'delivered'`, 'An order moves only through the app'],
  ['UPDATE orders SET subtotal = 1', 'keeps the goods and the money'],
  [`UPDATE orders SET pay_status = 'paid'`, 'keeps the goods and the money'],
  ['DELETE FROM orders', 'Orders are kept'],
])('the operator’s "%s" is refused', async (statement, message) => {
  const { order } = await orderScene(market, 'accepted');
  await expect(market.sql(`${statement} WHERE id = '${order.id}'`)).rejects.toThrow(message);
});
