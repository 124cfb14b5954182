import { describe, expect, test } from 'vitest';
import { onPostgres } from '../../../test/database';
import { queueBehind } from '../../../test/lock-queue';
import { sharedMarket } from '../../../test/market';
import { noticesFor, orderScene } from '../../../test/scenes';
import { failOrder } from '.';

const market = sharedMarket();
const rowOf = async (view, { id }) =>
  (await market.sql(`SELECT * FROM ${view} WHERE id = '${id}'`))[0];
const suspend = ({ id }) =>
  market.sql(`UPDATE delivery_partners SET status = 'suspended' WHERE id = '${id}'`);

test('an order waits in the queue until it is assigned, and again once declined', async () => {
  const { vendor, partner, order, move, moveJob, job, reassign } = await orderScene(market);
  expect(await rowOf('unassigned_orders', order)).toBeUndefined();
  await move(vendor, 'accepted');
  expect(await rowOf('unassigned_orders', order)).toMatchObject({ previous_partner_id: null });

  await market.assign(order, partner);
  expect(await job()).toMatchObject({ status: 'assigned', fee: 300 });
  expect(await rowOf('unassigned_orders', order)).toBeUndefined();
  expect(await rowOf('available_partners', partner)).toMatchObject({ jobs_waiting: 1 });

  await moveJob('declined');
  expect(await rowOf('unassigned_orders', order)).toMatchObject({
    previous_partner_id: partner.id,
  });
  await reassign(partner);
  expect((await moveJob('accepted')).status).toBe(200);
  expect(await rowOf('available_partners', partner)).toBeUndefined();

  await suspend(partner);
  expect(await rowOf('unassigned_orders', order)).toBeDefined();
});

test.each([`, status = 'assigned'`, ''])('reassigning takes the job away (%j)', async (more) => {
  const { partner, order, moveJob, job, read } = await orderScene(market, 'ready');
  const next = await market.partner();
  await market.assign(order, partner);
  await moveJob('accepted');
  expect((await read()).partnerId).toBe(partner.id);

  await market.sql(
    `UPDATE deliveries SET partner_id = '${next.id}'${more} WHERE id = '${order.id}'`,
  );
  expect(await read()).toMatchObject({ partnerId: null, delivery: { partnerName: null } });
  expect((await moveJob('picked_up')).status).toBe(404);
  expect(await job(next)).toMatchObject({ status: 'assigned', customer: null });
});

test('only an open, accepted order goes to an approved partner, once', async () => {
  const { customer, vendor, partner, product, order, move } = await orderScene(market);
  const [cancelled, suspended] = [
    await market.order(customer, [[product, 1]]),
    await market.partner(),
  ];
  await customer.call('POST /orders/:id/status', {
    params: cancelled,
    body: { status: 'cancelled' },
  });
  await suspend(suspended);

  await expect(market.assign(order, partner)).rejects.toThrow('This order is placed. Only an');
  await expect(market.assign(cancelled, partner)).rejects.toThrow('This order is cancelled');
  await expect(market.assign(vendor, partner)).rejects.toThrow('There is no order');
  await move(vendor, 'accepted');
  await expect(market.assign(order, suspended)).rejects.toThrow('There is no approved partner');
  await expect(market.assign(order, customer)).rejects.toThrow('There is no approved partner');
  await market.assign(order, partner);
  await expect(market.assign(order, partner)).rejects.toThrow('reassign it with UPDATE deliveries');
});

test.each([
  [`UPDATE deliveries SET status = 'delivered'`, 'Only the partner moves a delivery on'],
  ['UPDATE deliveries SET fee = 900', "The partner's fee is the order's delivery fee, 300"],
  ['DELETE FROM deliveries', 'A delivery cannot be removed'],
])('"%s" is refused', async (statement, message) => {
  const { partner, order } = await orderScene(market, 'ready');
  await market.assign(order, partner);
  await expect(market.sql(`${statement} WHERE id = '${order.id}'`)).rejects.toThrow(message);
});

test('there is no reassigning after pickup', async () => {
  const { reassign } = await orderScene(market, 'out_for_delivery');
  await expect(reassign(await market.partner())).rejects.toThrow('only before pickup');
});

describe('the operator fails an order', () => {
  test('that has no partner', async () => {
    const { customer, order, read, figures } = await orderScene(market, 'preparing');
    await failOrder(market.context, order.id, 'No riders');
    const entry = { status: 'failed', by: 'operator', reason: 'No riders' };
    expect((await read()).statusLog.at(-1)).toMatchObject(entry);
    expect(await figures()).toEqual([10, 0, 10]);
    expect(noticesFor(market, customer).at(-1)).toContain('could not be delivered: No riders');
  });

  test('whose partner was suspended on the road', async () => {
    const { partner, order, read, figures } = await orderScene(market, 'out_for_delivery');
    await suspend(partner);
    await failOrder(market.context, order.id, 'Partner suspended');
    expect(await read()).toMatchObject({ status: 'failed', delivery: { status: 'failed' } });
    expect(await figures()).toEqual([10, 0, 10]);
  });

  test('but not one that is unaccepted, finished or unknown, nor without a reason', async () => {
    const fail = (id, reason = 'Stuck') => expect(failOrder(market.context, id, reason)).rejects;
    const [placed, delivered] = [await orderScene(market), await orderScene(market, 'delivered')];
    await fail(placed.order.id).toThrow('This order is placed');
    await fail(delivered.order.id).toThrow('This order is delivered');
    await fail('1001').toThrow('This order was not found');
    await fail(placed.order.id, ' ').toThrow('Give a reason');
  });
});

describe.runIf(onPostgres)('races', () => {
  test('a pickup that waits behind a reassignment is refused', async () => {
    const { partner, order, moveJob, figures } = await orderScene(market, 'ready');
    const next = await market.partner();
    await market.assign(order, partner);
    await moveJob('accepted');
    const script = `UPDATE deliveries SET partner_id = '${next.id}' WHERE id = '${order.id}'`;
    const [{ status }] = await queueBehind(market, script, () => moveJob('picked_up'));
    expect(status).toBe(404);
    expect(await figures()).toEqual([10, 2, 8]);
  });

  test('failing an order while it is being assigned ends the new job too', async () => {
    const { partner, order, job } = await orderScene(market, 'ready');
    const script = `INSERT INTO deliveries (id, partner_id) VALUES ('${order.id}', '${partner.id}')`;
    await queueBehind(market, script, () => failOrder(market.context, order.id, 'Stuck'));
    expect((await job()).status).toBe('failed');
  });
});
