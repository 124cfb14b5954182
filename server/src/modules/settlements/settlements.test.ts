import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/database';
import { queueBehind, untilBlocked } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { everyPage, orderScene } from '../../../test/scenes';
import { transact } from '../../platform/work';
import { changeDeliveryStatus } from '../deliveries';

const market = sharedMarket();
const settlementsOf = (payee) => everyPage(payee, 'GET /settlements');
const payOut = ({ id, net }) =>
  `UPDATE settlements SET status = 'paid' WHERE id = '${id}' AND net = ${net} RETURNING id`;

async function business() {
  const scene = await orderScene(market);
  const { customer, vendor, partner } = scene;

  /** Takes a new order to the door, and gives the last step to run in a transaction. */
  async function dispatch(price, payMethod = 'cod') {
    const product = await market.product(vendor, { price });
    const params = await market.order(customer, [[product, 1]], payMethod);
    if (payMethod === 'online') await customer.call('POST /orders/:id/pay', { params, body: {} });
    await market.advance(params, 'out_for_delivery', scene);
    const { handoverCode: code } = await customer.call('GET /orders/:id', { params });
    return (work, at) =>
      changeDeliveryStatus(work, partner.id, params.id, { status: 'delivered', code }, at);
  }

  async function deliver(price, { payMethod, at } = {}) {
    const handOver = await dispatch(price, payMethod);
    await transact(market.context, (work) => handOver(work, at && new Date(at)));
  }
  return { ...scene, dispatch, deliver };
}

test.each([
  [[1000, 2000], { gross: 3000, commission: 300, net: 2700 }],
  [[1005, 1005], { gross: 2010, commission: 202, net: 1808 }],
])('delivered subtotals of %j at 10%% settle as %j', async (prices, amounts) => {
  const { vendor, deliver } = await business();
  for (const price of prices) await deliver(price);

  const settlements = await settlementsOf(vendor);
  expect(settlements).toMatchObject([{ ...amounts, payeeType: 'vendor', status: 'pending' }]);
  const { lines, ...totals } = await vendor.call('GET /settlements/:id', {
    params: settlements[0],
  });
  expect(totals).toEqual(settlements[0]);
  expect(lines.map((line) => line.gross)).toEqual(prices.toReversed());
  expect(lines[0].net + lines[1].net).toBe(amounts.net);
});

test('a page ends once it lists 3,000 orders, and the next goes on from there', async () => {
  const { vendor, deliver } = await business();
  for (const day of ['05', '12', '12', '19', '26'])
    await deliver(100, { at: `2026-01-${day}T20:00Z` });
  const counts = `SELECT order_count FROM settlements WHERE payee_id = '${vendor.id}' ORDER BY seq`;
  expect((await market.sql(counts)).map((row) => row.order_count)).toEqual([1, 2, 1, 1]);
  const all = await settlementsOf(vendor);

  await market.sql(`SELECT set_config('marketplace.by_server', 'on', true);
    UPDATE settlements SET order_count = CASE period_start WHEN '2026-01-12' THEN 9000 ELSE 1500 END
    WHERE payee_id = '${vendor.id}'`);
  const pages = [];
  let cursor;
  do {
    const page = await vendor.call('GET /settlements', { query: { cursor } });
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual([all.slice(0, 2), [all[2]], [all[3]]]);
});

test('an order keeps the commission rate that it was placed at', async () => {
  const scene = await business();
  await market.sql(`UPDATE vendors SET commission_pct = 12.5 WHERE id = '${scene.vendor.id}'`);
  await market.advance(scene.order, 'delivered', scene);
  await scene.deliver(1000);
  expect(await settlementsOf(scene.vendor)).toMatchObject([{ commission: 200 + 125 }]);
});

test('a partner earns the fees, and owes the cash apart from them', async () => {
  const { partner, deliver } = await business();
  await deliver(1000);
  await deliver(2000, { payMethod: 'online' });

  expect(await settlementsOf(partner)).toMatchObject([
    { payeeType: 'partner', gross: 600, commission: 0, net: 600, cashCollected: 1300 },
  ]);
  expect(await partner.call('GET /earnings')).toEqual({
    today: 600,
    thisWeek: 600,
    unpaid: 600,
    cashCollected: 1300,
  });
  expect(
    await market.sql(`SELECT * FROM payouts_due WHERE payee_id = '${partner.id}'`),
  ).toMatchObject([{ payee: 'Pat Partner', net: 600, cash_collected: 1300 }]);
});

test('a failed delivery earns nobody anything', async () => {
  const { vendor, partner, moveJob } = await orderScene(market, 'out_for_delivery');
  await moveJob('failed', { reason: 'Nobody home' });
  expect([await settlementsOf(vendor), await settlementsOf(partner)]).toEqual([[], []]);
});

test('weeks run from Monday to Sunday in the marketplace’s zone', async () => {
  const { vendor, deliver } = await business();
  // Los Angeles moved its clocks on Sunday 8 March.
  await deliver(100, { at: '2026-03-02T07:59:59Z' });
  await deliver(200, { at: '2026-03-02T08:00:00Z' });
  await deliver(300, { at: '2026-03-09T06:59:59Z' });
  await deliver(400, { at: '2026-03-09T07:00:00Z' });
  expect(await settlementsOf(vendor)).toMatchObject([
    { periodStart: '2026-03-09', periodEnd: '2026-03-15', gross: 400 },
    { periodStart: '2026-03-02', periodEnd: '2026-03-08', gross: 500 },
    { periodStart: '2026-02-23', periodEnd: '2026-03-01', gross: 100 },
  ]);
});

test.each([
  [`date_trunc('day', local)`, 'GET /earnings', 'today', 1800],
  [`date_trunc('week', local)`, 'GET /earnings', 'thisWeek', 1800],
  [`date_trunc('day', local) - interval '6 days'`, 'GET /vendor/dashboard', 'revenue7Days', 2000],
])('from %s on, %s counts a delivery in %s', async (start, route, figure, expected) => {
  const { vendor, deliver } = await business();
  const [{ at }] = await market.sql(`SELECT (${start}) AT TIME ZONE 'America/Los_Angeles' AS at
    FROM (SELECT now() AT TIME ZONE 'America/Los_Angeles' AS local) clock`);
  await deliver(1000, { at: Date.parse(at) - 1 });
  await deliver(2000, { at });
  expect((await vendor.call(route))[figure]).toBe(expected);
});

test('a paid settlement never changes, and a later delivery opens a new one', async () => {
  const { vendor, deliver } = await business();
  await deliver(1000);
  const [first] = await settlementsOf(vendor);
  const edit = (statement) => expect(market.sql(`${statement} WHERE id = '${first.id}'`)).rejects;
  await edit('UPDATE settlements SET gross = 5').toThrow('Only its status can be set');
  await edit(`UPDATE settlements SET status = 'done'`).toThrow('must be pending or paid');

  await market.sql(payOut(first));
  await deliver(2000);
  expect(await settlementsOf(vendor)).toMatchObject([
    { status: 'pending', net: 1800, paidAt: null },
    { ...first, status: 'paid', paidAt: expect.any(String) },
  ]);
  expect(await vendor.call('GET /earnings')).toMatchObject({ thisWeek: 2700, unpaid: 1800 });
  await edit(`UPDATE settlements SET status = 'pending'`).toThrow('never changes');
  await edit('DELETE FROM settlements').toThrow('kept for the records');
});

describe.runIf(onPostgres)('a payout and a delivery together', () => {
  async function bothDue() {
    const { vendor, deliver, dispatch } = await business();
    await deliver(1000);
    return { vendor, first: (await settlementsOf(vendor))[0], handOver: await dispatch(2000) };
  }

  test('with the payout first, the delivery opens a new settlement', async () => {
    const { vendor, first, handOver } = await bothDue();
    await queueBehind(market, payOut(first), () => transact(market.context, handOver));
    expect(await settlementsOf(vendor)).toMatchObject([
      { status: 'pending', net: 1800 },
      { status: 'paid', net: 900 },
    ]);
  });

  test('with the delivery first, the payout of the old amount matches nothing', async () => {
    const { vendor, first, handOver } = await bothDue();
    let payout;
    await transact(market.context, async (work) => {
      await handOver(work);
      payout = market.sql(payOut(first));
      await untilBlocked(market, 1);
    });
    expect(await payout).toEqual([]);
    expect(await settlementsOf(vendor)).toMatchObject([{ status: 'pending', net: 2700 }]);
  });
});
