import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiClient } from '../../../../test-support/api-client';
import { STAND_IN_CODE } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';

const market = sharedMarket();

const devicesOf = async (id: string) =>
  (await market.sql(`SELECT token FROM devices WHERE user_id = '${id}'`)).map(({ token }) => token);

test('a customer changes their name, e-mail and notifications', async () => {
  const customer = await market.customer();
  const body = { name: "Zoë O'Neil", email: 'zoe@example.com', notificationsEnabled: false };
  await customer.call('PATCH /me', { body });
  expect(await customer.call('PATCH /me', { body: {} })).toMatchObject(body);
  expect(await customer.call('PATCH /me', { body: { email: null } })).toMatchObject({
    ...body,
    email: null,
  });
});

test('signing out ends that sign-in and closes its sockets, and no other', async () => {
  const customer = await market.customer();
  const body = { phone: customer.phone, code: STAND_IN_CODE };
  const elsewhere = apiClient(
    market.url,
    (await market.guest.call('POST /auth/otp/verify', { body })).token,
  );

  await customer.call('POST /auth/logout');
  expect((await customer.attempt('GET /me')).status).toBe(401);
  expect((await elsewhere.attempt('GET /me')).status).toBe(200);
  const sessionId = createHash('sha256').update(customer.token).digest('hex');
  expect(market.events).toContainEqual({ type: 'disconnect', userId: customer.id, sessionId });
});

test("a partner's profile and user agree, and signing out takes them offline", async () => {
  const partner = await market.partner();
  const body = { name: 'New name', vehicle: 'car' } as const;
  expect(await partner.call('PATCH /partner/profile', { body })).toMatchObject({
    ...body,
    online: true,
  });
  expect((await partner.call('GET /me')).name).toBe('New name');
  await partner.call('PATCH /me', { body: { name: 'Third name' } });
  expect((await partner.call('GET /partner/profile')).name).toBe('Third name');

  await partner.call('POST /auth/logout');
  expect(
    await market.sql(`SELECT online FROM delivery_partners WHERE id = '${partner.id}'`),
  ).toEqual([{ online: false }]);
});

test('an install follows whoever registered it last, and only they can remove it', async () => {
  const [first, second] = [await market.customer(), await market.customer()];
  const body = { token: 'shared-phone', platform: 'android' };
  await first.call('POST /devices', { body });
  await second.call('POST /devices', { body });
  await first.call('DELETE /devices', { query: { token: body.token } });
  expect([await devicesOf(first.id), await devicesOf(second.id)]).toEqual([[], [body.token]]);
  await second.call('DELETE /devices', { query: { token: body.token } });
  expect(await devicesOf(second.id)).toEqual([]);
});

test("only a user's ten latest installs are kept", async () => {
  const customer = await market.customer();
  for (let install = 0; install < 12; install++) {
    await customer.call('POST /devices', {
      body: { token: `install-${install}`, platform: 'ios' },
    });
  }
  expect(await devicesOf(customer.id)).toHaveLength(10);
  expect(await devicesOf(customer.id)).toContain('install-11');
});
