import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { everyPage, orderScene } from '../../../test/scenes';

const market = sharedMarket();
const ids = (orders) => orders.map((order) => order.id);

test('the vendor’s tabs split the orders by status, newest first', async () => {
  const scene = await orderScene(market, 'delivered', { product: { stock: 50 } });
  const { customer, vendor, product, order: delivered } = scene;
  const orders = [delivered];
  for (const stage of ['preparing', 'accepted', 'ready', 'out_for_delivery', '', 'preparing']) {
    orders.unshift(await market.order(customer, [[product, 1]]));
    if (stage) await market.advance(orders[0], stage, scene);
  }
  const [preparing2, placed, onTheRoad, ready, accepted, preparing1] = orders;
  const list = async (query) => ids(await everyPage(vendor, 'GET /orders', query));

  expect(await list()).toEqual(ids(orders));
  expect(await list({ tab: 'new' })).toEqual([placed.id]);
  expect(await list({ tab: 'preparing' })).toEqual(ids([preparing2, accepted, preparing1]));
  expect(await list({ tab: 'ready' })).toEqual([ready.id]);
  expect(await list({ tab: 'done' })).toEqual(ids([onTheRoad, delivered]));
  expect(await list({ productId: product.id })).toEqual(
    ids([preparing2, placed, ready, accepted, preparing1]),
  );
  expect(await list({ productId: vendor.id })).toEqual([]);
  expect(ids(await everyPage(customer, 'GET /orders'))).toEqual(ids(orders));
});

test('paging loses no order that shares its moment with another', async () => {
  const { customer, vendor, product, order } = await orderScene(market);
  const orders = [order];
  while (orders.length < 5) orders.unshift(await market.order(customer, [[product, 1]]));
  await market.sql(`UPDATE orders SET created_at = now() WHERE vendor_id = '${vendor.id}'`);
  for (const who of [customer, vendor]) {
    expect(ids(await everyPage(who, 'GET /orders'))).toEqual(ids(orders));
  }
});

test('a vendor sees the customer’s name and town, and no more', async () => {
  const { vendor, order, read } = await orderScene(market);
  await market.sql(`UPDATE orders SET notes = 'Gate code 12' WHERE id = '${order.id}'`);
  for (const seen of [await read(vendor), (await vendor.call('GET /orders')).items[0]]) {
    expect(seen).toMatchObject({ customerName: 'Ada Customer', notes: null });
    expect(seen.address).toEqual({ city: 'Portland' });
  }
});

test('the dashboard counts by the marketplace’s days', async () => {
  const scene = await orderScene(market, 'delivered', { product: { stock: 9 } });
  const { customer, vendor, product } = scene;
  const [early, late] = [
    await market.order(customer, [[product, 1]]),
    await market.order(customer, [[product, 1]]),
  ];
  await market.order(customer, [[product, 1]], 'online');
  const midnight = `date_trunc('day', now(), 'America/Los_Angeles')`;
  await market.sql(`
    UPDATE orders SET created_at = ${midnight} - interval '1 second' WHERE id = '${early.id}';
    UPDATE orders SET created_at = ${midnight} WHERE id = '${late.id}'`);

  expect(await vendor.call('GET /vendor/dashboard')).toEqual({
    ordersToday: 2,
    pendingOrders: 2,
    lowStock: 1,
    revenue7Days: 2000,
  });
});
