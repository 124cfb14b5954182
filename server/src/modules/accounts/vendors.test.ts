import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../../../../test-support/api-client';
import { storeAddress } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';
import { resetPassword } from '.';

const market = sharedMarket();

const registration = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'crème brûlée twice',
  storeName: 'Corner shop',
  ownerName: 'Test owner',
  phone: '+1 503 555 0111',
  category: 'bakery',
  pickupAddress: storeAddress,
});
const register = (body: ReturnType<typeof registration>) =>
  market.guest.attempt('POST /auth/vendor/register', { body });
const login = (email: string, password: string) =>
  market.guest.attempt('POST /auth/vendor/login', { body: { email, password } });

describe('registering', () => {
  test('makes a pending store that opens once approved', async () => {
    const { token, user } = (await register(registration())).body;
    expect(user).toMatchObject({ role: 'vendor', status: 'pending', name: 'Test owner' });
    const vendor = apiClient(market.url, token);
    expect(await vendor.call('GET /vendor/store')).toMatchObject({
      phone: '+15035550111',
      category: 'Bakery',
      pickupAddress: storeAddress,
      rating: null,
      commissionPct: 10,
      isOpen: true,
    });
    expect(await market.sql(`SELECT FROM pending_vendors WHERE id = '${user.uid}'`)).toHaveLength(
      1,
    );

    await market.sql(`UPDATE vendors SET status = 'approved' WHERE id = '${user.uid}'`);
    expect((await vendor.call('GET /me')).status).toBe('approved');
  });

  test('stores the password with Argon2id', async () => {
    const { user } = (await register(registration())).body;
    const [stored] = await market.sql(`SELECT password_hash FROM users WHERE id = '${user.uid}'`);
    expect(stored?.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('takes an e-mail address once, whatever its case', async () => {
    const body = registration();
    const answers = await Promise.all([
      register(body),
      register({ ...body, email: body.email.toUpperCase() }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409)?.body.fields).toHaveProperty('email');
  });

  test.each([
    ['category', 'Spaceships'],
    ['phone', '555'],
    ['password', 'too short'],
  ])('refuses a bad %s and leaves nothing behind', async (field, value) => {
    const body = registration();
    expect((await register({ ...body, [field]: value })).body.fields).toHaveProperty(field);
    expect((await register(body)).status).toBe(200);
  });
});

describe('signing in', () => {
  test('ignores the case of the e-mail address and how accents were composed', async () => {
    const body = registration();
    await register(body);
    expect(
      (await login(` ${body.email.toUpperCase()}`, body.password.normalize('NFD'))).status,
    ).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await market.vendor();
    const wrong = await login(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await login('nobody@example.com', 'not the password')).body).toEqual(wrong.body);
  });

  test('allows ten guesses, even sent together, then none until the wait is over', async () => {
    const { email, password } = await market.vendor();
    const answers = await Promise.all(Array.from({ length: 15 }, () => login(email, randomUUID())));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await login(email, password)).status).toBe(429);
    await market.sql(`UPDATE sign_in_limits SET resets_at = now() WHERE subject = '${email}'`);
    expect((await login(email, password)).status).toBe(200);
  });

  test('does not count right passwords as guesses', async () => {
    const { email, password } = await market.vendor();
    for (let time = 0; time < 11; time++) expect((await login(email, password)).status).toBe(200);
  });
});

describe('passwords', () => {
  test('a change needs the current one, and ends the other sign-ins', async () => {
    const vendor = await market.vendor();
    const elsewhere = apiClient(
      market.url,
      (await login(vendor.email, vendor.password)).body.token,
    );
    const newPassword = 'a much better password';
    const change = (currentPassword: string) =>
      vendor.attempt('POST /me/password', { body: { currentPassword, newPassword } });

    expect(await change('a guess')).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: expect.any(String) } },
    });
    expect((await change(vendor.password)).status).toBe(200);
    expect((await vendor.attempt('GET /me')).status).toBe(200);
    expect((await elsewhere.attempt('GET /me')).status).toBe(401);
    expect((await login(vendor.email, vendor.password)).status).toBe(401);
    expect((await login(vendor.email, newPassword)).status).toBe(200);
  });

  test('a reset ends every sign-in and lifts the lock', async () => {
    const vendor = await market.vendor();
    await Promise.all(Array.from({ length: 11 }, () => login(vendor.email, 'a guess')));
    const password = await resetPassword(market.context, vendor.email.toUpperCase());
    expect((await vendor.attempt('GET /me')).status).toBe(401);
    expect((await login(vendor.email, password)).status).toBe(200);
    await expect(resetPassword(market.context, 'nobody@example.com')).rejects.toThrow('No vendor');
  });

  test("a reset's password signs in once, and then only chooses the next", async () => {
    const { email } = await market.vendor();
    const currentPassword = await resetPassword(market.context, email);
    const tries = await Promise.all([1, 2, 3].map(() => login(email, currentPassword)));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { token, user } = tries.find(({ status }) => status === 200).body;
    expect(user.mustChangePassword).toBe(true);

    const vendor = apiClient(market.url, token);
    const changeTo = (newPassword: string) =>
      vendor.attempt('POST /me/password', { body: { currentPassword, newPassword } });
    expect((await changeTo(currentPassword)).body.fields).toHaveProperty('newPassword');
    expect((await changeTo('a password of my own')).status).toBe(200);
    expect((await vendor.call('GET /me')).mustChangePassword).toBe(false);
    expect((await login(email, currentPassword)).status).toBe(401);
    expect((await login(email, 'a password of my own')).status).toBe(200);
    expect((await login(email, 'a password of my own')).status).toBe(200);
  });
});

describe('the store', () => {
  test("changes only what is sent, and keeps the owner's name in step", async () => {
    const vendor = await market.vendor();
    const before = await vendor.call('PATCH /vendor/store', { body: {} });
    const body = {
      ownerName: 'New owner',
      isOpen: false,
      pickupAddress: { ...storeAddress, line1: '9 Elm Street' },
    };
    expect(await vendor.call('PATCH /vendor/store', { body })).toEqual({ ...before, ...body });
    expect((await vendor.call('GET /me')).name).toBe('New owner');

    await vendor.call('PATCH /me', { body: { name: 'Third owner' } });
    expect((await vendor.call('GET /vendor/store')).ownerName).toBe('Third owner');
  });

  test('cannot approve itself or set its own commission', async () => {
    const vendor = await market.vendor({ status: 'pending' });
    const body = { storeName: 'Renamed', status: 'approved', commissionPct: 0 };
    expect(await vendor.call('PATCH /vendor/store', { body })).toMatchObject({
      storeName: 'Renamed',
      status: 'pending',
      commissionPct: 10,
    });
  });

  test('keeps the e-mail address that it signs in with', async () => {
    const vendor = await market.vendor();
    expect((await vendor.attempt('PATCH /me', { body: { email: null } })).status).toBe(400);
    expect((await vendor.attempt('PATCH /me', { body: { email: vendor.email } })).status).toBe(200);
  });
});
