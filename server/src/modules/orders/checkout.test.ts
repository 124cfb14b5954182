import { describe, expect, test } from 'vitest';
import { homeAddress } from '../../../../test-support/fixtures';
import { onPostgres } from '../../../test/database';
import { queueBehind } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { noticesFor, orderScene } from '../../../test/scenes';

const market = sharedMarket({ DELIVERY_RANGE_KM: '30' });

const line = ({ id, price }, qty = 1) => ({ productId: id, qty, price });
const checkOut = (customer, lines, { retryKey, ...more } = {}) =>
  customer.attempt('POST /orders', {
    body: { addressId: customer.addressId, payMethod: 'cod', lines, ...more },
    retryKey,
  });
const stockOf = async ({ id }) =>
  (await market.sql(`SELECT stock FROM products WHERE id = '${id}'`))[0].stock;
const ordersOf = async (customer) => (await customer.call('GET /orders')).items;

async function shop(...products) {
  const [customer, vendor] = await Promise.all([market.customer(), market.vendor()]);
  const made = await Promise.all(products.map((details) => market.product(vendor, details)));
  return { customer, vendor, products: made };
}

test('a cart from two stores becomes two orders, each with its own fee', async () => {
  const a = await shop({ name: 'Rye loaf', price: 450 });
  const b = await shop({ name: 'Honey', price: 1200 });
  const [rye, honey] = [...a.products, ...b.products];
  const { body } = await checkOut(a.customer, [line(rye, 2), line(honey)], { notes: ' Ring ' });

  expect(body.orders).toMatchObject([
    { vendorId: a.vendor.id, subtotal: 900, deliveryFee: 300, total: 1200, notes: 'Ring' },
    { vendorId: b.vendor.id, subtotal: 1200, deliveryFee: 300, total: 1500, status: 'placed' },
  ]);
  expect(await ordersOf(a.customer)).toEqual(body.orders.toReversed());
  expect([await stockOf(rye), await stockOf(honey)]).toEqual([8, 9]);
  expect(noticesFor(market, a.vendor)).toEqual([`New order #${body.orders[0].number} for $9.00`]);
});

test('two lines of one product are added together first', async () => {
  const { customer, products } = await shop({ stock: 3 });
  const twice = (qty) => checkOut(customer, [line(products[0], 2), line(products[0], qty)]);
  expect((await twice(2)).body).toMatchObject({ code: 'out_of_stock', available: 3 });
  expect((await twice(1)).body.orders[0].items).toMatchObject([{ qty: 3 }]);
});

test('a refusal lists every problem, stock first, and orders nothing', async () => {
  const { customer, vendor, products } = await shop(
    { name: 'Tea', price: 500 },
    { name: 'Jam', active: false },
    { name: 'Eggs', stock: 1 },
    { name: 'Rice' },
  );
  const [tea, jam, eggs, rice] = products;
  await vendor.call('PATCH /vendor/products/:id', { params: tea, body: { price: 550 } });
  const { status, body } = await checkOut(
    customer,
    [tea, jam, eggs, rice].map((p) => line(p, 2)),
  );

  const short = { code: 'out_of_stock', message: 'Eggs now has only 1 left', available: 1 };
  expect(status).toBe(409);
  expect(body).toMatchObject({ ...short, productId: eggs.id });
  expect(body.problems).toMatchObject([
    { ...short, productId: eggs.id },
    { code: 'unavailable', productId: jam.id, available: 0 },
    { code: 'price_changed', productId: tea.id, oldPrice: 500, price: 550 },
  ]);
  expect(await ordersOf(customer)).toEqual([]);
  expect(await stockOf(rice)).toBe(10);
});

test.each([
  ['a closed store', `UPDATE vendors SET is_open = false WHERE id = 'VENDOR'`],
  ['a suspended store', `UPDATE vendors SET status = 'suspended' WHERE id = 'VENDOR'`],
  ['an archived product', `UPDATE products SET archived = true WHERE vendor_id = 'VENDOR'`],
])('%s refuses the whole cart', async (_name, script) => {
  const [good, bad] = [await shop({}), await shop({})];
  await market.sql(script.replace('VENDOR', bad.vendor.id));
  const { body } = await checkOut(good.customer, [line(good.products[0]), line(bad.products[0])]);
  expect(body).toMatchObject({ code: 'unavailable', productId: bad.products[0].id });
  expect(await stockOf(good.products[0])).toBe(10);
});

test('an unknown product, a far address and a stranger’s address are refused', async () => {
  const { customer, vendor, products } = await shop({});
  const lines = [line(products[0])];
  const far = await customer.call('POST /addresses', { body: { ...homeAddress, lat: 45.8 } });
  const stranger = await market.customer();

  const unknown = await checkOut(customer, [line({ id: vendor.id, price: 1 })]);
  expect(unknown.body.code).toBe('unavailable');
  expect((await checkOut(customer, lines, { addressId: far.id })).body).toMatchObject({
    code: 'out_of_range',
    message: `This address is over 30 km from ${vendor.storeName}`,
  });
  expect((await checkOut(customer, lines, { addressId: stranger.addressId })).status).toBe(404);
});

test('a cart holds 1 to 50 lines of 1 to 99', async () => {
  const { customer, products } = await shop({ stock: 500, price: 100_000_000 });
  const of = (qty) => line(products[0], qty);
  for (const lines of [[], [of(0)], [of(100)], [of(50), of(50)], Array(51).fill(of(1))]) {
    expect((await checkOut(customer, lines)).status).toBe(400);
  }
  expect((await checkOut(customer, [of(99)])).body.orders[0].total).toBe(9_900_000_300);
});

test('an order keeps its own copy of names, prices and the address', async () => {
  const { customer, vendor, product, order, read } = await orderScene(market);
  const changes = { name: 'Soy milk', price: 1 };
  await vendor.call('PATCH /vendor/products/:id', { params: product, body: changes });
  await vendor.call('PATCH /vendor/store', { body: { storeName: 'Renamed' } });
  await customer.call('DELETE /addresses/:id', { params: { id: customer.addressId } });
  expect(await read()).toMatchObject(order);
  expect(order).toMatchObject({ address: homeAddress, items: [{ name: 'Oat milk', price: 1000 }] });
});

test('50 customers racing for 10 units get exactly 10 orders', async () => {
  const { vendor, products } = await shop({ stock: 10 });
  const customers = await Promise.all(Array.from({ length: 50 }, () => market.customer()));
  const answers = await Promise.all(customers.map((one) => checkOut(one, [line(products[0])])));

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(answers.filter(({ body }) => body.code === 'out_of_stock')).toHaveLength(40);
  expect(await ordersOf(vendor)).toHaveLength(10);
  expect(await stockOf(products[0])).toBe(0);
});

describe('retries', () => {
  test.each([10, 1])('the same checkout orders once, with %i in stock', async (stock) => {
    const { customer, vendor, products } = await shop({ stock });
    const send = () => checkOut(customer, [line(products[0])], { retryKey: 'one' });
    const answers = [...(await Promise.all([send(), send(), send(), send()])), await send()];

    const orders = await ordersOf(customer);
    expect(orders).toHaveLength(1);
    for (const { body } of answers) expect(body).toEqual({ orders });
    expect(await stockOf(products[0])).toBe(stock - 1);
    expect(noticesFor(market, vendor)).toHaveLength(1);
  });

  test('a refusal leaves the key unused, and a used key takes no other cart', async () => {
    const { customer, products } = await shop({ stock: 2 });
    const send = (qty) => checkOut(customer, [line(products[0], qty)], { retryKey: 'one' });
    expect((await send(3)).body.code).toBe('out_of_stock');
    expect((await send(1)).status).toBe(200);
    expect((await send(2)).body.code).toBe('key_reused');
  });
});

describe.runIf(onPostgres)('a checkout that has to wait', () => {
  test('sees the price that was saved meanwhile', async () => {
    const { customer, products } = await shop({});
    const [{ body }] = await queueBehind(
      market,
      `UPDATE products SET price = 1100 WHERE id = '${products[0].id}'`,
      () => checkOut(customer, [line(products[0])]),
    );
    expect(body.problems).toMatchObject([{ code: 'price_changed', price: 1100 }]);
  });

  test('takes its locks in id order, whatever the order of the cart', async () => {
    const { customer, products } = await shop({}, {});
    const [first, second] = products.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    const tryLock = `SELECT 1 FROM products WHERE id = '${second.id}' FOR UPDATE SKIP LOCKED`;
    const [waiting, [free]] = await queueBehind(
      market,
      `SELECT FROM products WHERE id = '${first.id}' FOR UPDATE`,
      () => checkOut(customer, [line(second), line(first)]),
      async () => [await market.sql(tryLock), await checkOut(customer, [line(first)])],
    );
    expect(waiting.status).toBe(200);
    expect(free).toHaveLength(1);
  });
});
