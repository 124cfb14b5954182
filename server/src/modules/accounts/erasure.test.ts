import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  homeAddress,
  type Person,
  STAND_IN_CODE,
  storeAddress,
} from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';

const market = sharedMarket();

const erase = ({ id }: Person) => market.sql(`SELECT erase_user('${id}')`);
const payOut = () => market.sql(`UPDATE settlements SET status = 'paid' WHERE status = 'pending'`);

async function tablesHolding(texts: string[]) {
  const tables = await market.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const patterns = texts.map((text) => `'%${text}%'`).join();
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await market.sql(
      `SELECT FROM ${tablename} t WHERE t::text ILIKE ANY (ARRAY[${patterns}])`,
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

/** Three people who have used everything. All that each of them types holds their own mark. */
async function peopleWithAPast() {
  const marks = { customer: randomUUID(), vendor: randomUUID(), partner: randomUUID() };
  const customer = await market.customer({ name: marks.customer });
  const vendor = await market.vendor({ storeName: marks.vendor });
  const partner = await market.partner({ name: marks.partner });
  const people = { customer, vendor, partner };

  await customer.call('PATCH /me', { body: { email: `${marks.customer}@example.com` } });
  await customer.call('PATCH /addresses/:id', {
    params: { id: customer.addressId },
    body: { ...homeAddress, line1: marks.customer },
  });
  const form = new FormData();
  const picture = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  form.set('file', new Blob([new Uint8Array(picture)]));
  const { url: photo } = await vendor.call('POST /photos', { body: form } as never);
  await vendor.call('PATCH /vendor/store', {
    body: {
      ownerName: marks.vendor,
      logoUrl: photo,
      pickupAddress: { ...storeAddress, line1: marks.vendor },
    },
  });
  const product = await market.product(vendor, { description: marks.vendor, photos: [photo] });
  await vendor.call('POST /stock-moves', {
    body: { kind: 'received', note: marks.vendor, lines: [{ productId: product.id, delta: 1 }] },
  });
  const sheet = Buffer.from(`Name,Price,Description\nTea,4.50,${marks.vendor}\n`);
  await vendor.call('POST /imports', { body: sheet } as never);

  const checkout = {
    retryKey: randomUUID(),
    body: {
      addressId: customer.addressId,
      payMethod: 'cod' as const,
      notes: marks.customer,
      lines: [{ productId: product.id, qty: 1, price: product.price }],
    },
  };
  const delivered = (await customer.call('POST /orders', checkout)).orders[0]!;
  await market.advance(delivered, 'delivered', people);
  const rejected = await market.order(customer, [[product, 1]]);
  await vendor.call('POST /orders/:id/status', {
    params: { id: rejected.id },
    body: { status: 'rejected', reason: `${marks.vendor} ${marks.customer}` },
  });
  const failed = await market.order(customer, [[product, 1]]);
  await market.advance(failed, 'out_for_delivery', people);
  await partner.call('POST /deliveries/:id/location', {
    params: { id: failed.id },
    body: { lat: 45.123456, lng: -122.6, at: new Date().toISOString() },
  });
  await partner.call('POST /deliveries/:id/status', {
    params: { id: failed.id },
    body: { status: 'failed', reason: `${marks.partner} ${marks.customer}` },
  });

  for (const role of ['customer', 'vendor', 'partner'] as const) {
    await people[role].call('POST /devices', { body: { token: marks[role], platform: 'ios' } });
  }
  for (const { phone } of [customer, partner]) {
    await market.guest.call('POST /auth/otp/request', { body: { phone } });
  }
  await market.guest.attempt('POST /auth/vendor/login', {
    body: { email: vendor.email, password: 'a guess' },
  });

  const traces = {
    customer: [marks.customer, customer.phone],
    vendor: [marks.vendor, vendor.email, vendor.user.phone!],
    partner: [marks.partner, partner.phone, '45.123456'],
  };
  return { people, traces, delivered, checkout, photo };
}

test.each(['customer', 'vendor', 'partner'] as const)(
  "erasing a %s leaves nothing of theirs in any table, and the others' records readable",
  async (role) => {
    const { people, traces, delivered } = await peopleWithAPast();
    await payOut();
    const books = () =>
      market.sql(`SELECT (SELECT sum(total) FROM orders) AS orders,
      (SELECT sum(net) FROM settlements) AS settlements, (SELECT count(*) FROM stock_moves) AS moves`);
    const before = await books();
    expect(await tablesHolding(traces[role])).toContain('users');

    await erase(people[role]);
    expect(await tablesHolding(traces[role])).toEqual([]);
    expect(await books()).toEqual(before);
    expect((await people[role].attempt('GET /me')).status).toBe(401);

    const params = { id: delivered.id };
    for (const reader of Object.values(people).filter((person) => person !== people[role])) {
      const path = reader === people.partner ? '/deliveries' : '/orders';
      expect((await reader.attempt(`GET ${path}`)).status).toBe(200);
      expect((await reader.call(`GET ${path}/:id`, { params })).status).toBe('delivered');
    }
  },
);

test("an erased vendor's photos go, and a customer's retry still orders nothing new", async () => {
  const { people, delivered, checkout, photo } = await peopleWithAPast();
  await payOut();
  await erase(people.vendor);
  expect((await fetch(market.url + photo)).status).toBe(404);
  expect((await people.customer.call('POST /orders', checkout)).orders).toMatchObject([
    { id: delivered.id, storeName: 'Former store' },
  ]);
});

test('it is refused during an order, and while money is owed', async () => {
  const people = {
    customer: await market.customer(),
    vendor: await market.vendor(),
    partner: await market.partner(),
  };
  const order = await market.order(people.customer, [[await market.product(people.vendor), 1]]);
  await market.advance(order, 'out_for_delivery', people);
  for (const person of Object.values(people))
    await expect(erase(person)).rejects.toThrow('has an open order');

  const params = { id: order.id };
  const { handoverCode: code } = await people.customer.call('GET /orders/:id', { params });
  await people.partner.call('POST /deliveries/:id/status', {
    params,
    body: { status: 'delivered', code },
  });
  for (const payee of [people.vendor, people.partner]) {
    await expect(erase(payee)).rejects.toThrow('is owed money');
    expect((await payee.attempt('GET /me')).status).toBe(200);
  }
});

test('an order awaiting payment counts as open for its vendor', async () => {
  const vendor = await market.vendor();
  await market.order(await market.customer(), [[await market.product(vendor), 1]], 'online');
  await expect(erase(vendor)).rejects.toThrow('has an open order');
});

test('a request waits in deletions_due until the user is erased, and the number is then free', async () => {
  const customer = await market.customer();
  const due = () =>
    market.sql(`SELECT due_by, obstacle FROM deletions_due WHERE id = '${customer.id}'`);
  expect(await due()).toEqual([]);
  expect((await customer.call('POST /deletion-requests')).deletionRequested).toBe(true);
  const first = await due();
  expect(first).toMatchObject([{ obstacle: null }]);
  await customer.call('POST /deletion-requests');
  expect(await due()).toEqual(first);

  await erase(customer);
  expect(await due()).toEqual([]);
  const { user } = await market.guest.call('POST /auth/otp/verify', {
    body: { phone: customer.phone, code: STAND_IN_CODE },
  });
  expect(user).toMatchObject({ name: '', deletionRequested: false });
});

test("an unknown id is refused, and erasing leaves the orders' guards up", async () => {
  await expect(market.sql(`SELECT erase_user('${randomUUID()}')`)).rejects.toThrow(
    'There is no user',
  );
  const { id } = await market.customer();
  await expect(
    market.sql(`SELECT erase_user('${id}'); UPDATE orders SET subtotal = 1`),
  ).rejects.toThrow('An order keeps');
});
