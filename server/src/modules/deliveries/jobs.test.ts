import { describe, expect, test } from 'vitest';
import { homeAddress } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';
import { everyPage, noticesFor, orderScene } from '../../../test/scenes';

const market = sharedMarket();
const NO_POSITION = { lastLat: null, lastLng: null, lastAt: null };

async function assigned(stage = 'ready') {
  const scene = await orderScene(market, stage);
  await market.assign(scene.order, scene.partner);
  return scene;
}

async function anotherJob(scene) {
  const order = await market.order(scene.customer, [[scene.product, 1]]);
  await market.advance(order, 'accepted', scene);
  await market.assign(order, scene.partner);
  return order;
}

test('the customer’s details show only while the job is active', async () => {
  const { customer, order, moveJob, job, read } = await assigned();
  await market.sql(`UPDATE orders SET notes = 'Ring twice' WHERE id = '${order.id}'`);
  const offer = { dropCity: 'Portland', distanceKm: 2.6, itemCount: 2, collect: 2300 };
  expect(await job()).toMatchObject({ ...offer, customer: null });

  const details = { name: 'Ada Customer', phone: customer.phone, notes: 'Ring twice' };
  for (const status of ['accepted', 'picked_up']) {
    const { body } = await moveJob(status);
    expect(body.customer).toMatchObject({ ...details, address: homeAddress });
  }
  const { body } = await moveJob('delivered', { code: (await read()).handoverCode });
  expect(body).toMatchObject({ status: 'delivered', customer: null });
});

test('there is nothing to collect on an order paid online', async () => {
  const { job } = await orderScene(market, 'out_for_delivery', { payMethod: 'online' });
  expect((await job()).collect).toBeNull();
});

test('accepting needs the partner online', async () => {
  const { partner, moveJob, read } = await assigned();
  await partner.call('PATCH /partner/profile', { body: { online: false } });
  expect((await moveJob('accepted')).body.message).toBe('Go online to accept a job');
  expect((await read()).partnerId).toBeNull();
});

test('of two jobs accepted together, one becomes active', async () => {
  const scene = await assigned();
  const accept = (params) =>
    scene.partner.attempt('POST /deliveries/:id/status', { params, body: { status: 'accepted' } });
  const answers = await Promise.all([scene.order, await anotherJob(scene)].map(accept));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const orders = await everyPage(scene.customer, 'GET /orders');
  expect(orders.filter((order) => order.partnerId)).toHaveLength(1);
});

test('a job moves in turn, and pickup waits until the order is ready', async () => {
  const { vendor, partner, move, moveJob } = await assigned('preparing');
  for (const status of ['assigned', 'picked_up', 'delivered', 'failed']) {
    expect((await moveJob(status, { reason: 'Early', code: '0000' })).status).toBe(409);
  }
  await moveJob('accepted');
  expect((await moveJob('declined')).status).toBe(409);
  expect((await moveJob('picked_up')).body.message).toContain('not marked this order as ready');
  await move(vendor, 'ready');
  expect(noticesFor(market, partner)).toEqual([expect.stringContaining('is ready for pickup')]);
  expect((await moveJob('picked_up')).body.orderStatus).toBe('out_for_delivery');
  expect((await moveJob('failed')).body.fields).toHaveProperty('reason');
  expect((await moveJob('failed', { reason: 'Nobody home' })).body.orderStatus).toBe('failed');
});

test('jobs are listed newest first, by status', async () => {
  const scene = await orderScene(market, 'out_for_delivery');
  const waiting = [await anotherJob(scene), await anotherJob(scene), await anotherJob(scene)];
  const list = async (status) =>
    (await everyPage(scene.partner, 'GET /deliveries', { status })).map((job) => job.id);
  const newestFirst = waiting.map((order) => order.id).reverse();
  expect(await list('assigned')).toEqual(newestFirst);
  expect(await list('active')).toEqual([scene.order.id]);
  expect(await list()).toEqual([...newestFirst, scene.order.id]);
});

describe('the handover code', () => {
  async function atTheDoor() {
    const scene = await orderScene(market, 'out_for_delivery');
    const { handoverCode } = await scene.read();
    const enter = (code) => scene.moveJob('delivered', { code });
    const wrong = handoverCode === '0000' ? '0001' : '0000';
    return { ...scene, handoverCode, enter, miss: () => enter(wrong) };
  }

  test('goes to the customer alone, while the order is out for delivery', async () => {
    expect(await (await orderScene(market, 'ready')).read()).not.toHaveProperty('handoverCode');
    const { vendor, handoverCode, read, enter } = await atTheDoor();
    expect(handoverCode).toMatch(/^\d{4}$/);
    expect(await read(vendor)).not.toHaveProperty('handoverCode');
    await enter(handoverCode);
    expect(await read()).not.toHaveProperty('handoverCode');
  });

  test('locks for 10 minutes at the fifth wrong entry, then counts afresh', async () => {
    const { order, handoverCode, enter, miss, job } = await atTheDoor();
    expect((await enter()).body.fields).toHaveProperty('code');
    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect(await miss()).toMatchObject({ status: 400, body: { attemptsLeft } });
    }
    const fifth = await miss();
    expect(fifth).toMatchObject({ status: 429, body: { code: 'locked', retryAfter: 600 } });
    expect(fifth.headers.get('retry-after')).toBe('600');
    expect((await enter(handoverCode)).status).toBe(429);
    expect(await job()).toMatchObject({ attemptsLeft: 0, lockedUntil: expect.any(String) });

    await market.sql(`UPDATE deliveries SET locked_until = locked_until - interval '10 minutes'
      WHERE id = '${order.id}'`);
    expect(await job()).toMatchObject({ attemptsLeft: 5, lockedUntil: null });
    expect((await miss()).body.attemptsLeft).toBe(4);
    expect((await enter(handoverCode)).body.orderStatus).toBe('delivered');
  });

  test('counts every one of many tries sent together', async () => {
    const { miss } = await atTheDoor();
    const answers = await Promise.all(Array.from({ length: 12 }, miss));
    const left = answers
      .filter(({ status }) => status === 400)
      .map(({ body }) => body.attemptsLeft);
    expect(left.sort()).toEqual([1, 2, 3, 4]);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(8);
  });

  test('entered twice together delivers once', async () => {
    const { vendor, handoverCode, enter } = await atTheDoor();
    const answers = await Promise.all([enter(handoverCode), enter(handoverCode)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await vendor.call('GET /earnings')).unpaid).toBe(1800);
  });
});

describe('positions', () => {
  const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
  const report = ({ partner, params }, lat, at = inSeconds(0)) =>
    partner.attempt('POST /deliveries/:id/location', { params, body: { lat, lng: -122, at } });

  test('are kept from pickup to the end, for the customer alone', async () => {
    const scene = await assigned();
    const { vendor, moveJob, read, job } = scene;
    expect((await report(scene, 1)).status).toBe(409);
    await moveJob('accepted');
    expect((await report(scene, 2)).status).toBe(200);
    await moveJob('picked_up');
    expect((await read()).delivery).toMatchObject(NO_POSITION);

    const lastAt = inSeconds(-5);
    await report(scene, 3, lastAt);
    expect((await read()).delivery).toMatchObject({ lastLat: 3, lastLng: -122, lastAt });
    expect((await read(vendor)).delivery).toMatchObject(NO_POSITION);

    await moveJob('failed', { reason: 'Nobody home' });
    expect((await report(scene, 4)).status).toBe(409);
    expect(await job()).toMatchObject(NO_POSITION);
  });

  test('an older one is ignored, and a clock in the future cannot freeze the marker', async () => {
    const scene = await orderScene(market, 'out_for_delivery');
    const shown = async () => (await scene.read()).delivery.lastLat;
    await report(scene, 1);
    expect((await report(scene, 2, inSeconds(-600))).status).toBe(200);
    expect(await shown()).toBe(1);
    await report(scene, 3, inSeconds(86_400));
    expect(await shown()).toBe(3);
    await report(scene, 4);
    expect(await shown()).toBe(4);
  });
});
