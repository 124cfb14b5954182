import { limits } from '@marketplace/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../app';
import { onPostgres } from '../../../test/database';
import { sharedMarket } from '../../../test/market';
import { orderScene } from '../../../test/scenes';
import { openSocket } from '../../../test/sockets';
import { createContext } from '../../platform/context';
import { openDatabase } from '../../platform/database';

const market = sharedMarket();
const connect = (person, site = market, options = {}) => openSocket(site, person.token, options);
const position = (order, lat) => ({ orderId: order.id, lat, lng: 5, at: new Date().toISOString() });
const statuses = (link) => link.heard.status.map((event) => event.status);
const noticeTypes = (link) => link.heard.notice.map((notice) => notice.type);

test.each(['websocket', 'polling'])('an order is followed live over %s', async (transport) => {
  const scene = await orderScene(market, 'preparing');
  const { order, move, moveJob } = scene;
  const [customer, vendor, partner] = await Promise.all(
    [scene.customer, scene.vendor, scene.partner].map((person) =>
      connect(person, market, { transports: [transport] }),
    ),
  );
  await market.assign(order, scene.partner);
  await expect
    .poll(() => partner.heard.notice)
    .toMatchObject([{ type: 'job_assigned', orderId: order.id }]);
  for (const link of [customer, vendor, partner]) expect(await link.join(order)).toBe(true);

  await move(scene.vendor, 'ready');
  await moveJob('accepted');
  await partner.ask('location', position(order, 1));
  await moveJob('picked_up');
  const onTheRoad = position(order, 2);
  expect(await partner.ask('location', onTheRoad)).toBe(true);
  await moveJob('delivered', { code: (await scene.read()).handoverCode });
  expect(await partner.ask('location', position(order, 3))).toBe(false);

  for (const link of [customer, vendor, partner]) {
    await link.flush();
    expect(statuses(link)).toEqual(['ready', 'picked_up', 'out_for_delivery', 'delivered']);
    expect(link.heard.location).toEqual(link === customer ? [onTheRoad] : []);
  }
  expect(customer.heard.status.at(-1).at).toBe((await scene.read()).statusLog.at(-1).at);
  expect(new Set(vendor.topics())).toEqual(new Set(['orders', 'stock', 'settlements']));
  expect(new Set(partner.topics())).toEqual(new Set(['deliveries', 'settlements']));
});

test('notices need no room, and a room can be left', async () => {
  const { customer, vendor, product, order, move } = await orderScene(market);
  const [buyer, seller] = [await connect(customer), await connect(vendor)];
  void buyer.join(order);
  await buyer.ask('leave', `order:${order.id}`);
  await market.order(customer, [[product, 4]]);
  await move(vendor, 'accepted');

  await Promise.all([buyer.flush(), seller.flush()]);
  expect(noticeTypes(seller)).toEqual(['low_stock', 'new_order']);
  expect(noticeTypes(buyer)).toEqual(['order_status']);
  expect(statuses(buyer)).toEqual([]);
});

test.each(['reassigned', 'declined'])('a partner leaves the room of a %s job', async (loss) => {
  const { vendor, partner, order, move, moveJob, reassign } = await orderScene(market, 'accepted');
  const link = await connect(partner);
  await market.assign(order, partner);
  await expect.poll(() => noticeTypes(link)).toEqual(['job_assigned']);
  await link.join(order);

  await (loss === 'declined' ? moveJob('declined') : reassign(await market.partner()));
  await expect.poll(link.topics).toEqual(['deliveries', 'deliveries']);
  await move(vendor, 'preparing');
  expect(await link.join(order)).toBe(false);
  expect(statuses(link)).toEqual([]);
});

test('the operator’s approval, payout and suspension reach an open socket', async () => {
  const [pending, { vendor }] = [
    await market.vendor({ status: 'pending' }),
    await orderScene(market, 'delivered'),
  ];
  const [waiting, trading] = [await connect(pending), await connect(vendor)];
  await market.sql(`UPDATE vendors SET status = 'approved' WHERE id = '${pending.id}';
    UPDATE settlements SET status = 'paid' WHERE payee_id = '${vendor.id}';
    UPDATE vendors SET status = 'suspended' WHERE id = '${vendor.id}'`);

  await expect.poll(() => noticeTypes(waiting)).toEqual(['store_approved']);
  await expect.poll(() => trading.socket.connected).toBe(false);
  expect(trading.topics()).toEqual(['settlements', 'account']);
});

test('signing out closes that sign-in’s sockets and no others', async () => {
  const vendor = await market.vendor();
  const elsewhere = await market.guest.call('POST /auth/vendor/login', { body: vendor });
  const [here, there] = [await connect(vendor), await connect(elsewhere)];
  await vendor.call('POST /auth/logout');
  await expect.poll(() => here.socket.connected).toBe(false);
  await there.flush();
  expect(there.socket.connected).toBe(true);
});

test('a message past the size limit closes the link', async () => {
  const { socket } = await connect(await market.customer());
  socket.emit('join', 'x'.repeat(limits.socketMessageBytes));
  await expect.poll(() => socket.connected).toBe(false);
});

describe('with a low rate limit', () => {
  const strict = sharedMarket({ RATE_LIMIT_PER_MINUTE: '20' });

  test('a user’s further messages are refused, on all their sockets', async () => {
    const customer = await strict.customer();
    const links = [await connect(customer, strict), await connect(customer, strict)];
    const leave = (_, index) => links[index % 2].ask('leave', `order:${customer.id}`);
    const accepted = (await Promise.all(Array.from({ length: 60 }, leave))).filter(Boolean);
    // The minute may turn once in between.
    expect(accepted.length).toBeGreaterThanOrEqual(20);
    expect(accepted.length).toBeLessThanOrEqual(40);
  });
});

describe.runIf(onPostgres)('with a second server', () => {
  async function secondServer() {
    const { settings } = market.context;
    const database = await openDatabase(settings);
    const app = await buildApp(createContext(settings, database));
    onTestFinished(() => app.close().then(database.close));
    return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
  }

  test('every event arrives once and in order, however many there are', async () => {
    const second = await secondServer();
    const { customer, partner, order, moveJob } = await orderScene(market, 'ready');
    const [buyer, rider] = [await connect(customer, second), await connect(partner, second)];
    await market.assign(order, partner);
    await moveJob('accepted');
    await buyer.join(order);
    await moveJob('picked_up');
    const messages = Array.from({ length: 200 }, (_, index) => `${index} ${'é'.repeat(100)}`);
    market.context.events.publish(
      messages.map((message) => ({ type: 'notice', userId: customer.id, notice: { message } })),
    );

    const told = () => buyer.heard.notice.filter(({ type }) => !type).map(({ message }) => message);
    await expect.poll(told).toEqual(messages);
    expect(statuses(buyer).filter((status) => status !== 'ready')).toEqual([
      'picked_up',
      'out_for_delivery',
    ]);
    expect(noticeTypes(rider)).toEqual(['job_assigned']);
  });

  test('after a lost connection, sockets refetch and lose what was taken meanwhile', async () => {
    const second = await secondServer();
    const { customer, vendor } = await orderScene(market);
    const [buyer, seller] = [await connect(customer, second), await connect(vendor, second)];
    await market.sql(`DELETE FROM sessions WHERE user_id = '${vendor.id}';
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

    await expect.poll(() => seller.socket.connected).toBe(false);
    // Once for the database's announcements, and once for the relay.
    await expect.poll(() => buyer.topics().filter((topic) => topic === 'account')).toHaveLength(2);
    market.context.events.publish([{ type: 'notice', userId: customer.id, notice: { type: 'x' } }]);
    await expect.poll(() => noticeTypes(buyer)).toEqual(['x']);
  });

  test('closing it leaves clients trying to reconnect', async () => {
    const second = await secondServer();
    const { socket } = await connect(await market.customer(), second);
    const reason = new Promise((resolve) => socket.on('disconnect', resolve));
    await second.app.close();
    expect(await reason).toBe('transport close');
  });
});
