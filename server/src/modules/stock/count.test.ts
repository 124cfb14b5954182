import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { aMoment, now, openShop } from '../../../test/shop';

const market = sharedMarket();

test('20 on hand and 3 in orders, counted 18, then 4 ordered and 3 collected: 15, 4, 11', async () => {
  const shop = await openShop(market, { name: 'Milk', stock: 20, cost: 80 });
  const bagged = await shop.order(3);
  const countedAt = await aMoment();
  await shop.order(4);
  await market.advance(bagged, 'out_for_delivery', { ...shop, partner: await market.partner() });

  const { lines } = await shop.count(18, countedAt);
  expect(lines).toMatchObject([{ expected: 20, difference: -2, value: -160, stale: false }]);
  expect(await shop.figures()).toEqual([15, 4, 11]);
});

test('a review writes nothing, and shows what was entered by hand since', async () => {
  const { adjust, count, figures } = await openShop(market, { stock: 10 });
  const countedAt = await aMoment();
  await adjust('sold_in_shop', -1);
  await adjust('sold_in_shop', -2);
  expect(await count(9, countedAt, true)).toMatchObject({
    batchId: null,
    lines: [{ expected: 10, value: null, movesSince: [{ kind: 'sold_in_shop', onHandDelta: -3 }] }],
  });
  expect(await figures()).toEqual([7, 0, 7]);
});

test("only the gap on the phone's clock matters, and a retry may restamp it", async () => {
  const { vendor, productId, adjust, figures } = await openShop(market, { stock: 10 });
  const wrongClock = (time) => new Date(Date.parse(time) - 86_400_000 * 400).toISOString();
  const lines = [{ productId, counted: 8, countedAt: wrongClock(await aMoment()) }];
  await adjust('received', 5);
  const send = (dryRun) =>
    vendor.call('POST /stock-counts', {
      retryKey: 'count',
      body: { sentAt: wrongClock(now()), dryRun, lines },
    });
  await send(true);
  const first = await send(false);
  expect(await send(false)).toEqual(first);
  expect(await figures()).toEqual([13, 0, 13]);
});

test.each([
  ['a correction', (shop) => shop.adjust('correction', -1)],
  ['another count', (shop) => shop.count(9, now())],
  ['an undo', async (shop) => shop.undo((await shop.adjust('lost', -1)).body.batchId)],
  ['sales that would take it below 0', (shop) => shop.adjust('sold_in_shop', -9)],
])('a line is stale after %s', async (_, happen) => {
  const shop = await openShop(market, { stock: 10 });
  const countedAt = await aMoment();
  await happen(shop);
  const before = await shop.figures();
  expect(await shop.count(5, countedAt)).toMatchObject({ batchId: null, lines: [{ stale: true }] });
  expect(await shop.figures()).toEqual(before);
});

test('a line from before the product existed, or from the future, is stale', async () => {
  const { count } = await openShop(market);
  for (const shift of [-3_600_000, 3_600_000]) {
    const { lines } = await count(5, new Date(Date.now() + shift).toISOString());
    expect(lines).toMatchObject([{ stale: true }]);
  }
});

test('no difference still writes a move, and products not counted stay as they are', async () => {
  const { vendor, count, moves, figures } = await openShop(market, { stock: 10 });
  const other = await market.product(vendor, { stock: 7 });
  const { batchId } = await count(10, now());
  expect((await moves())[0]).toMatchObject({ kind: 'count', onHandDelta: 0, batchId });
  expect(await figures(other)).toEqual([7, 0, 7]);
});
