import { describe, expect, test } from 'vitest';
import { apiClient } from '../../../test-support/api-client';
import type { Env } from '../../../test-support/command';
import { newPhone, type Person } from '../../../test-support/fixtures';
import type { Mode } from '../../src/platform/settings';
import { blankDatabase, onPostgres } from '../database';
import { figures } from '../ledger';
import { openSocket } from '../sockets';
import { deploy, type Server } from './deployment';

/** Two servers that start at the same moment on a database with no tables yet. */
async function startPair(settings: Env = {}, mode?: Mode) {
  const site = await deploy(settings, await blankDatabase());
  const [one, two] = await Promise.all([site.start({}, mode), site.start({}, mode)]);
  const [customer, vendor, partner] = await Promise.all([
    one.customer(),
    one.vendor(),
    one.partner(),
  ]);
  const product = await one.product(vendor, { stock: 100 });
  /** Sends requests all at once, to each server in turn. */
  const spread = <T>(count: number, send: (server: Server) => Promise<T>) =>
    Promise.all(Array.from({ length: count }, (_, n) => send(n % 2 ? one : two)));
  return { site, one, two, spread, product, people: { customer, vendor, partner } };
}

const via = (server: Server, person: Person) => apiClient(server.url, person.token);
const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

describe.runIf(onPostgres)('two servers on one PostgreSQL', { timeout: 120_000 }, () => {
  test('every event reaches both once, and one carries on when the other stops', async () => {
    const { one, two, spread, product, people } = await startPair();
    const listen = (person: Person) => spread(2, (server) => openSocket(server, person.token));
    const [shoppers, sellers, riders] = await Promise.all([
      listen(people.customer),
      listen(people.vendor),
      listen(people.partner),
    ]);
    const order = await one.order(people.customer, [[product, 1]]);
    for (const shopper of shoppers) await shopper.join(order);
    await one.advance(order, 'out_for_delivery', people);
    const position = { orderId: order.id, lat: 45.5, lng: -122.6, at: new Date().toISOString() };
    expect(await riders[0]!.ask('location', position)).toBe(true);

    for (const { heard } of shoppers) {
      await expect.poll(() => heard.location).toMatchObject([{ lat: 45.5 }]);
      await expect
        .poll(() => heard.status.map(({ status }) => status))
        .toEqual(['accepted', 'preparing', 'ready', 'picked_up', 'out_for_delivery']);
    }
    const noticesOf =
      (type: string) =>
      ({ heard }: (typeof sellers)[number]) =>
        heard.notice.filter((notice) => notice.type === type).length;
    await expect.poll(() => sellers.map(noticesOf('new_order'))).toEqual([1, 1]);
    await expect.poll(() => riders.map(noticesOf('job_assigned'))).toEqual([1, 1]);

    await via(two, people.vendor).call('POST /auth/logout');
    await expect.poll(() => sellers.map(({ socket }) => socket.connected)).toEqual([false, false]);

    expect((await one.stop()).exitCode).toBe(0);
    await expect.poll(() => shoppers.map(({ socket }) => socket.connected)).toEqual([true, false]);
    expect((await via(two, people.customer).call('GET /orders')).items).toHaveLength(1);
  });

  test('retry keys and the sign-in and handover limits count across both', async () => {
    const { site, one, spread, product, people } = await startPair();
    const { customer, vendor, partner } = people;

    const lines = [{ productId: product.id, qty: 1, price: product.price }];
    const checkout = {
      retryKey: 'once',
      body: { addressId: customer.addressId, payMethod: 'cod' as const, lines },
    };
    const replies = await spread(10, (server) =>
      via(server, customer).call('POST /orders', checkout),
    );
    expect(new Set(replies.map(({ orders }) => orders[0]!.id)).size).toBe(1);
    expect(await figures(vendor, product)).toEqual([100, 1, 99]);

    const phone = newPhone();
    const requests = await spread(4, ({ guest }) =>
      guest.attempt('POST /auth/otp/request', { body: { phone } }),
    );
    expect(statuses(requests)).toEqual([200, 429, 429, 429]);
    const verify = ({ guest }: Server, code: string) =>
      guest.attempt('POST /auth/otp/verify', { body: { phone, code } });
    const sent = site.codes.get(phone)!;
    await spread(5, (server) => verify(server, sent === '000000' ? '000001' : '000000'));
    expect(statuses(await spread(2, (server) => verify(server, sent)))).not.toContain(200);

    const guess = { body: { email: vendor.email, password: 'not the password' } };
    const guesses = await spread(14, ({ guest }) =>
      guest.attempt('POST /auth/vendor/login', guess),
    );
    expect(statuses(guesses).filter((status) => status === 429)).toHaveLength(4);

    const order = replies[0]!.orders[0]!;
    const params = { id: order.id };
    await one.advance(order, 'out_for_delivery', people);
    const { handoverCode } = await customer.call('GET /orders/:id', { params });
    const handOver = (server: Server, code?: string | null) =>
      via(server, partner).attempt('POST /deliveries/:id/status', {
        params,
        body: { status: 'delivered', code },
      });
    const tries = await spread(8, (server) =>
      handOver(server, handoverCode === '0000' ? '0001' : '0000'),
    );
    expect(statuses(tries)).toEqual([400, 400, 400, 400, 429, 429, 429, 429]);
    expect(statuses(await spread(2, (server) => handOver(server, handoverCode)))).toEqual([
      429, 429,
    ]);
  });

  test('unpaid orders expire once, with one notice each', async () => {
    const { site, one, two, product, people } = await startPair({}, 'demo');
    const shopper = await openSocket(two, people.customer.token);
    const orders = await Promise.all(
      Array.from({ length: 20 }, () => one.order(people.customer, [[product, 1]], 'online')),
    );
    await site.sql(`UPDATE orders SET pay_by = now() WHERE customer_id = '${people.customer.id}'`);

    await expect.poll(() => figures(people.vendor, product)).toEqual([100, 0, 100]);
    const noticed = () => shopper.heard.notice.map((notice) => notice.orderId).sort();
    await expect.poll(noticed).toEqual(orders.map((order) => order.id).sort());
    const released = await site.sql(
      `SELECT FROM stock_moves WHERE product_id = '${product.id}' AND kind = 'released'`,
    );
    expect(released).toHaveLength(20);
    expect(noticed()).toHaveLength(20);
  });
});
