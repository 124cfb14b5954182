import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../test-support/postgres';
import { blankDatabase, onPostgres } from '../database';
import { unbalancedProducts } from '../ledger';
import { openSocket } from '../sockets';
import { deploy, type Server } from './deployment';

const KILLS = Number(process.env.KILLS ?? 4);
const SHOPPERS = 8;

/** Checkouts from two stores, each labelled with its retry key so that a double would show. */
async function checkoutCrowd(server: Server) {
  const customer = await server.customer();
  const stores = await Promise.all([server.vendor(), server.vendor()]);
  const products = await Promise.all(stores.map((store) => server.product(store, { stock: 1e6 })));
  const lines = products.map(({ id, price }) => ({ productId: id, qty: 1, price }));
  const acknowledged: { id: string; notes: string }[] = [];
  const unanswered: string[] = [];

  async function checkOut(retryKey: string) {
    const body = {
      addressId: customer.addressId,
      payMethod: 'cod' as const,
      notes: retryKey,
      lines,
    };
    const answer = await customer
      .attempt('POST /orders', { body, retryKey })
      .catch(() => undefined);
    if (!answer || answer.status === 503) return false;
    expect(answer).toMatchObject({ status: 200 });
    acknowledged.push(...answer.body.orders.map(({ id }) => ({ id, notes: retryKey })));
    return true;
  }

  return {
    customer,
    stores,
    products,
    acknowledged,
    /** Shops until every shopper has been cut off by `fault`, which strikes after some checkouts. */
    async shopInto(checkouts: number, fault: () => Promise<unknown>) {
      let left = checkouts;
      let struck;
      async function shop() {
        for (;;) {
          const key = randomUUID();
          if (!(await checkOut(key))) return unanswered.push(key);
          if (--left === 0) struck = fault();
        }
      }
      await Promise.all(Array.from({ length: SHOPPERS }, shop));
      expect(struck).toBeDefined();
      await struck;
    },
    async retryUnanswered() {
      for (const key of unanswered.splice(0)) expect(await checkOut(key)).toBe(true);
    },
  };
}

async function expectExactly(
  site: Awaited<ReturnType<typeof deploy>>,
  acknowledged: { id: string }[],
) {
  const byId = acknowledged.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  expect(await site.sql('SELECT id, notes FROM orders ORDER BY id')).toEqual(byId);
  expect(await unbalancedProducts(site)).toEqual([]);
}

test(
  'kill -9 during checkouts loses no acknowledged order and doubles none',
  async () => {
    const site = await deploy();
    let server = await site.start();
    const PORT = new URL(server.url).port;
    const crowd = await checkoutCrowd(server);
    for (let kill = 0; kill < KILLS; kill++) {
      await crowd.shopInto(5 + ((kill * 7) % 20), () => server.stop('SIGKILL'));
      server = await site.start({ PORT });
      await crowd.retryUnanswered();
    }
    await expectExactly(site, crowd.acknowledged);
  },
  60_000 + KILLS * 30_000,
);

test.runIf(onPostgres).each(['fast', 'crash'] as const)(
  'when PostgreSQL stops (%s) the servers answer 503, then recover with their live events',
  async (how) => {
    const cluster = await startPostgres();
    onTestFinished(() => cluster.remove());
    const site = await deploy({}, { ...(await blankDatabase()), databaseUrl: cluster.url });
    const [server, other] = await Promise.all([site.start(), site.start()]);
    const crowd = await checkoutCrowd(server);
    const seller = await openSocket(other, crowd.stores[0]!.token, {
      reconnection: true,
      reconnectionDelayMax: 500,
    });

    await crowd.shopInto(10, () => cluster.stop(how));
    expect((await other.guest.attempt('GET /health')).status).toBe(503);
    expect(await crowd.customer.attempt('GET /orders')).toMatchObject({
      status: 503,
      body: { code: 'service_down' },
    });

    await cluster.start();
    await crowd.retryUnanswered();
    await expectExactly(site, crowd.acknowledged);
    await expect.poll(() => seller.topics()).toContain('account');

    // Events are hints, and one sent while a listener is still reconnecting is lost.
    const heardOfNewOrder = async () => {
      const before = seller.heard.notice.length;
      await server.order(crowd.customer, [[crowd.products[0]!, 1]]);
      await expect
        .poll(() => seller.heard.notice.length, { timeout: 1000 })
        .toBeGreaterThan(before);
      return true;
    };
    await expect.poll(heardOfNewOrder).toBe(true);
    await site.sql(`UPDATE vendors SET status = 'suspended'`);
    await expect.poll(() => seller.socket.connected).toBe(false);

    await cluster.stop(how);
    expect((await server.stop()).exitCode).toBe(0);
  },
  120_000,
);
