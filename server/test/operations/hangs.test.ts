import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { freshDatabase, onPostgres } from '../database';
import { openSocket } from '../sockets';
import { deploy } from './deployment';

const serviceDown = { status: 503, body: { code: 'service_down' } };

/** Stands between a server and the test's PostgreSQL, and can hold bytes back without closing. */
async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const sockets: Socket[] = [];
  let holdsNew = false;
  let trigger: string | undefined;

  function hold({ newToo }: { newToo: boolean }) {
    holdsNew = newToo;
    for (const socket of sockets) socket.pause();
  }
  function pass(from: Socket, to: Socket) {
    sockets.push(from);
    from.on('error', () => {}).on('close', () => to.end());
    from.on('data', (bytes) => {
      to.write(bytes);
      if (!trigger || !bytes.includes(trigger)) return;
      trigger = undefined;
      hold({ newToo: true });
    });
    if (holdsNew) from.pause();
  }
  const relay = createServer((server) => {
    const database = connect(port, '127.0.0.1');
    pass(server, database);
    pass(database, server);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    relay.close();
  });
  url.port = String((relay.address() as AddressInfo).port);
  return {
    url: url.href,
    hold,
    holdAfter: (text: string) => (trigger = text),
    release() {
      holdsNew = false;
      for (const socket of sockets) socket.resume();
    },
  };
}

async function shopBehindRelay() {
  const database = await freshDatabase();
  const site = await deploy({}, database);
  const relay = await relayTo(database.databaseUrl!);
  const server = await site.start({ DATABASE_URL: relay.url });
  const [customer, vendor] = await Promise.all([server.customer(), server.vendor()]);
  const { id, price } = await server.product(vendor, { stock: 5 });
  const lines = [{ productId: id, qty: 1, price }];
  const body = { addressId: customer.addressId, payMethod: 'cod' as const, lines };
  const retryKey = randomUUID();
  const checkOut = () => customer.attempt('POST /orders', { body, retryKey });
  return { database, site, relay, server, customer, vendor, checkOut };
}

describe.runIf(onPostgres)('a PostgreSQL that', () => {
  test('hangs on a commit gives 503s, and afterwards the retry finds its one order', async () => {
    const { site, relay, server, customer, vendor, checkOut } = await shopBehindRelay();
    const seller = await openSocket(server, vendor.token, {
      reconnection: true,
      reconnectionDelayMax: 500,
    });
    relay.holdAfter('commit\0');
    const checkout = checkOut();
    await expect.poll(() => site.sql('SELECT id FROM orders')).toHaveLength(1);
    const reads = Array.from({ length: 15 }, () => customer.attempt('GET /orders'));
    const answers = await Promise.all([checkout, server.guest.attempt('GET /health'), ...reads]);
    expect(answers).toMatchObject(answers.map(() => serviceDown));

    relay.release();
    await expect.poll(async () => (await checkOut()).status).toBe(200);
    expect(await site.sql('SELECT id FROM orders')).toEqual([
      { id: (await checkOut()).body.orders[0].id },
    ]);
    await expect.poll(() => seller.topics()).toContain('account');
  });

  test('is cut off from its open connections gives a 503, and then serves over new ones', async () => {
    const { relay, customer, checkOut } = await shopBehindRelay();
    await Promise.all(Array.from({ length: 8 }, () => customer.call('GET /orders')));
    relay.hold({ newToo: false });
    expect(await checkOut()).toMatchObject(serviceDown);
    await expect.poll(async () => (await checkOut()).status, { timeout: 50_000 }).toBe(200);
  });

  test('keeps a request waiting for a lock is given all the time it needs', async () => {
    const { database, checkOut } = await shopBehindRelay();
    const operator = new pg.Client(database.databaseUrl);
    await operator.connect();
    await operator.query('BEGIN; SELECT FROM products FOR UPDATE');
    const checkout = checkOut();
    // Longer than a hung database is given.
    expect(await Promise.race([checkout, sleep(11_000, 'waiting')])).toBe('waiting');
    await operator.end();
    expect((await checkout).status).toBe(200);
  });
});
