import { roles, routes } from '@marketplace/contract';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { apiClient } from '../../../test-support/api-client';
import { handlers } from '../../src/modules/live/messages';
import { sharedMarket } from '../market';
import { openSocket } from '../sockets';
import { examples } from './examples';
import { buildWorld, signedInAgain } from './world';

const market = sharedMarket();
const APPROVAL_TABLES = { vendor: 'vendors', partner: 'delivery_partners' };
let world;
let strangers;
/** Text, and the only people whose replies may hold it. */
let secrets;

beforeAll(async () => {
  world = await buildWorld(market);
  const { customer, vendor, partner, onTheRoad } = world;
  strangers = {
    customer: await market.customer(),
    vendor: await market.vendor(),
    partner: await market.partner(),
  };
  await market.sql(`UPDATE orders SET notes = 'Key under the mat', address = address
    || '{"line1": "7 Hidden Lane"}' WHERE id = '${onTheRoad.id}'`);
  const { handoverCode } = await customer.call('GET /orders/:id', { params: onTheRoad });
  const { phone: storePhone } = await vendor.call('GET /vendor/store');
  secrets = [
    [`"${handoverCode}"`, [customer]],
    ['"handoverCode"', [customer]],
    ['"lastLat":45', [customer, partner]],
    [customer.addressId, [customer]],
    [customer.phone, [customer, partner]],
    ['Hidden Lane', [customer, partner]],
    ['Key under the mat', [customer, partner]],
    [onTheRoad.id, [customer, vendor, partner]],
    [vendor.email, [vendor]],
    [storePhone, [vendor, partner]],
    ['"cost":987654', [vendor]],
    ['OWN-SKU', [vendor]],
    ...['cost', 'onHand', 'ownerName', 'commissionPct'].map((field) => [
      `"${field}"`,
      [vendor, strangers.vendor],
    ]),
    [partner.phone, [partner]],
    ['$argon2', []],
  ];
});

// Changing a password ends the other sign-ins, the world's own among them.
beforeEach(async () => void Object.assign(world.vendor, await signedInAgain(market, world.vendor)));

async function whileApprovalIs(status, person, run) {
  const table = APPROVAL_TABLES[person.user.role];
  const set = (to) => market.sql(`UPDATE ${table} SET status = '${to}' WHERE id = '${person.id}'`);
  await set(status);
  try {
    return await run();
  } finally {
    await set('approved');
  }
}

const inputFor = async (key, who) => (await examples[key].input?.(world, who)) ?? {};

/** Gives the status, having checked that the reply holds nothing that is not this person's. */
async function statusFor(key, who, input) {
  const client = who.id ? await signedInAgain(market, who) : who;
  const { status, body } = await client.attempt(key, input ?? (await inputFor(key, who)));
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const leaked = secrets.filter(
    ([secret, readers]) => text.includes(secret) && !readers.some(({ id }) => id === who.id),
  );
  expect(leaked.map(([secret]) => secret)).toEqual([]);
  return status;
}

test('every route has an entry', () => {
  expect(Object.keys(routes).filter((key) => !examples[key])).toEqual([]);
});

describe.each(Object.keys(routes).filter((key) => examples[key]))('%s', (key) => {
  const { open, even, owned } = examples[key];

  if (open === 'public') {
    test('is open to a guest', async () => expect(await statusFor(key, market.guest)).toBe(200));
    return;
  }

  test('refuses a guest, a made-up token and every other role', async () => {
    const input = await inputFor(key, world[open[0]]);
    expect(await statusFor(key, market.guest, input)).toBe(401);
    expect(await statusFor(key, apiClient(market.url, 'made-up'), input)).toBe(401);
    for (const role of roles.filter((one) => !open.includes(one))) {
      expect(await statusFor(key, world[role], input), role).toBe(403);
    }
  });

  test.each(open)('serves a %s their own, and only while approval allows', async (role) => {
    const owner = world[role];
    // The owner sends it last, which shows that it was valid and that the refusals changed nothing.
    const input = owned ? await inputFor(key, owner) : undefined;
    expect(await statusFor(key, strangers[role], input)).toBe(owned ? 404 : 200);
    for (const status of role === 'customer' ? [] : ['pending', 'suspended']) {
      const answer = await whileApprovalIs(status, owner, () => statusFor(key, owner, input));
      expect(answer, status).toBe(even === status || even === 'suspended' ? 200 : 403);
    }
    expect(await statusFor(key, owner, input)).toBe(200);
  });
});

describe('sockets', () => {
  const room = () => `order:${world.onTheRoad.id}`;
  const position = () => ({
    orderId: world.onTheRoad.id,
    lat: 45,
    lng: 5,
    at: new Date().toISOString(),
  });
  const events = {
    join: { payload: room, owners: roles },
    location: { payload: position, owners: ['partner'] },
    // Leaving a room that one is not in changes nothing.
    leave: { payload: room, owners: roles, openToAll: true },
  };
  const connect = async (person) => openSocket(market, (await signedInAgain(market, person)).token);

  test('every event has an entry', () => {
    expect(Object.keys(events).sort()).toEqual(Object.keys(handlers).sort());
  });

  test.each([undefined, 'made-up', 7, {}])('the token %j cannot connect', async (token) => {
    await expect(openSocket(market, token)).rejects.toMatchObject({
      data: { code: 'not_signed_in' },
    });
  });

  test.each([
    ['suspended', 'vendor'],
    ['suspended', 'partner'],
    ['pending', 'partner'],
  ])('a %s %s cannot connect', async (status, role) => {
    const attempt = whileApprovalIs(status, world[role], () => connect(world[role]));
    await expect(attempt).rejects.toMatchObject({ data: { code: 'not_approved' } });
  });

  describe.each(Object.entries(events))('%s', (name, { payload, owners, openToAll = false }) => {
    test.each(roles)('as the order’s %s, and as another', async (role) => {
      const [own, other] = [await connect(world[role]), await connect(strangers[role])];
      expect(await own.ask(name, payload())).toBe(owners.includes(role));
      expect(await other.ask(name, payload())).toBe(openToAll);
    });

    test.each([
      ['pending', 'vendor'],
      ['suspended', 'vendor'],
      ['pending', 'partner'],
      ['suspended', 'partner'],
    ])('as a %s %s whose socket is still open', async (status, role) => {
      const table = APPROVAL_TABLES[role];
      const link = await connect(world[role]);
      // With no announcement, as when one is lost.
      await market.sql(`ALTER TABLE ${table} DISABLE TRIGGER announce_approval`);
      const ok = await whileApprovalIs(status, world[role], () => link.ask(name, payload()));
      await market.sql(`ALTER TABLE ${table} ENABLE TRIGGER announce_approval`);
      expect(ok).toBe(openToAll);
    });
  });

  test('others hear nothing of an order, whatever room they ask for', async () => {
    const links = await Promise.all(Object.values(strangers).map(connect));
    const { customer, onTheRoad } = world;
    for (const name of [room(), `user:${customer.id}`, `tracking:${onTheRoad.id}`]) {
      for (const link of links) expect(await link.ask('join', name)).toBe(false);
    }
    await (await connect(world.partner)).ask('location', position());
    const body = { status: 'failed', reason: 'Nobody home' };
    await world.partner.call('POST /deliveries/:id/status', { params: onTheRoad, body });
    for (const link of links) {
      await link.flush();
      expect(Object.values(link.heard).flat()).toEqual([]);
    }
  });
});
