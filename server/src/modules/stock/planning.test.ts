import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { now, openShop } from '../../../test/shop';

const market = sharedMarket();

async function productWithPast(vendor, name, days, moves) {
  const { id } = await market.product(vendor, { name, stock: 0 });
  await market.sql(`
    UPDATE products SET created_at = now() - interval '${days} days' WHERE id = '${id}';
    INSERT INTO stock_moves (product_id, kind, on_hand_delta, at) VALUES ${moves.map(
      ([kind, delta, daysAgo]) =>
        `('${id}', '${kind}', ${delta}, now() - interval '${daysAgo} days')`,
    )}`);
}

test('the reorder list forecasts from the last 28 days, the most urgent first', async () => {
  const vendor = await market.vendor();
  const sold = 'sold_in_shop';
  await productWithPast(vendor, 'Steady', 60, [
    ['opening', 162, 60],
    [sold, -100, 40],
    [sold, -56, 10],
  ]);
  await productWithPast(vendor, 'Young', 14, [
    ['opening', 74, 14],
    [sold, -70, 2],
  ]);
  await productWithPast(vendor, 'New', 3, [
    ['opening', 30, 3],
    [sold, -28, 1],
  ]);
  await productWithPast(vendor, 'Plenty', 60, [
    ['opening', 100, 60],
    [sold, -28, 1],
  ]);

  const first = await vendor.call('GET /vendor/reorder', { query: { limit: 2 } });
  expect(first.items).toMatchObject([
    { name: 'Young', stock: 4, soldPerDay: 5, daysLeft: 0.8, suggested: 31 },
    { name: 'Steady', stock: 6, soldPerDay: 2, daysLeft: 3, suggested: 8 },
  ]);
  const rest = await vendor.call('GET /vendor/reorder', { query: { cursor: first.nextCursor } });
  expect(rest.items).toMatchObject([
    { name: 'New', historyDays: 3, soldPerDay: null, daysLeft: null, suggested: null },
  ]);
});

test('cancelled orders and undone sales do not count as sold', async () => {
  const { vendor, customer, productId, order, adjust, undo } = await openShop(market, {
    stock: 30,
  });
  await market.sql(
    `UPDATE products SET created_at = now() - interval '7 days' WHERE id = '${productId}'`,
  );
  const params = { id: (await order(9)).id };
  await customer.call('POST /orders/:id/status', { params, body: { status: 'cancelled' } });
  await undo((await adjust('sold_in_shop', -5)).body.batchId);
  await order(14);
  await adjust('sold_in_shop', -7);
  expect((await vendor.call('GET /vendor/reorder')).items).toMatchObject([
    { stock: 9, soldPerDay: 3, daysLeft: 3, suggested: 12 },
  ]);
});

test('the tiles, the lists and the dashboard agree on low, out and short', async () => {
  const { vendor, order, adjust } = await openShop(market, { name: 'Short', stock: 4 });
  await order(3);
  await adjust('damaged', -2);
  for (const details of [
    { name: 'At threshold', stock: 8, lowStockThreshold: 8 },
    { name: 'Above', stock: 6 },
    { name: 'Inactive', stock: 0, active: false },
  ]) {
    await market.product(vendor, details);
  }
  const { id } = await market.product(vendor, { name: 'Archived', stock: 0 });
  await vendor.call('DELETE /vendor/products/:id', { params: { id } });

  const names = async (level) =>
    (await vendor.call('GET /vendor/products', { query: { level } })).items.map(
      (item) => item.name,
    );
  expect(await names('low')).toEqual(['At threshold', 'Short']);
  expect(await names('out')).toEqual(['Short']);
  expect(await names('short')).toEqual(['Short']);
  const { counts } = await vendor.call('GET /vendor/stock-summary');
  expect(counts).toEqual({ all: 4, low: 2, out: 1, short: 1 });
  expect((await vendor.call('GET /vendor/dashboard')).lowStock).toBe(2);
});

test('stock value and losses say how many products have no cost', async () => {
  const { vendor, adjust, undo, count } = await openShop(market, { stock: 20, cost: 150 });
  const { id: productId } = await market.product(vendor, { stock: 5 });
  await vendor.call('POST /stock-moves', {
    body: { kind: 'damaged', lines: [{ productId, delta: -1 }] },
  });
  await adjust('damaged', -2);
  await undo((await adjust('expired', -9)).body.batchId);
  await count(17, now());
  expect(await vendor.call('GET /vendor/stock-summary')).toMatchObject({
    units: 21,
    value: 2550,
    withoutCost: 1,
    losses: [
      { kind: 'damaged', units: 3, value: 300, withoutCost: 1 },
      { kind: 'count', units: 1, value: 150, withoutCost: 0 },
    ],
  });
});

test('one alert on crossing the threshold, armed again by a restock', async () => {
  const { productId, adjust, order } = await openShop(market, { stock: 7 });
  await adjust('sold_in_shop', -1);
  await order(1);
  await adjust('sold_in_shop', -1);
  await adjust('received', 10);
  await adjust('sold_in_shop', -14);
  const alerts = market.events.filter((event) => event.notice?.productId === productId);
  expect(alerts.map((event) => event.notice.message)).toEqual([
    'Oat milk is running low: 5 left',
    'Oat milk is sold out',
  ]);
});
