import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { newPhone, STAND_IN_CODE } from '../../../../test-support/fixtures';
import { type Market, sharedMarket } from '../../../test/market';
import { postCode } from './code-gateway';
import { sweepSignIns } from './sign-in-limits';

const request = (market: Market, phone: string) =>
  market.guest.attempt('POST /auth/otp/request', { body: { phone } });
const verify = (market: Market, phone: string, code: string, role?: 'partner') =>
  market.guest.attempt('POST /auth/otp/verify', { body: { phone, code, role } });
const skipResendWait = (market: Market) =>
  market.sql(`UPDATE sign_in_limits SET resets_at = now() WHERE kind = 'resend'`);
const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

describe('in the demo', () => {
  const market = sharedMarket();

  test('the stand-in code signs any number in, and no other code does', async () => {
    const phone = newPhone();
    expect(await verify(market, phone, '654321')).toMatchObject({
      status: 400,
      body: { code: 'wrong_code' },
    });
    const { body } = await verify(market, phone, STAND_IN_CODE);
    expect(body.user).toMatchObject({ role: 'customer', phone, name: '', status: 'approved' });
    expect((await verify(market, phone, STAND_IN_CODE)).body.user.uid).toBe(body.user.uid);
  });

  test('first sign-ins at the same moment make one account', async () => {
    const phone = newPhone();
    const answers = await Promise.all([1, 2, 3, 4].map(() => verify(market, phone, STAND_IN_CODE)));
    expect(new Set(answers.map(({ body }) => body.user.uid)).size).toBe(1);
  });

  test.each([
    ['+1 (503) 555-0142', '+15035550142'],
    ['+44 07911 123456', '+447911123456'],
    ['0049 0151 2345 6789', '+4915123456789'],
    ['+39 02 1234 5678', '+390212345678'],
    ['\u202a+1 415‑555‑0188\u202c', '+14155550188'],
  ])('%s is stored as %s', async (typed, stored) => {
    expect((await verify(market, typed, STAND_IN_CODE)).body.user.phone).toBe(stored);
  });

  test.each([
    '503 555 0142',
    '+1 503',
    'call me',
    '+999 1234567',
    '+1 503 555 0142 ext. 4',
    '+49 30123456789012',
  ])('%s is refused beside the field', async (phone) => {
    expect(await request(market, phone)).toMatchObject({
      status: 400,
      body: { fields: { phone: expect.stringContaining('country code') } },
    });
  });

  test('a resend must wait, however the number is typed', async () => {
    expect((await request(market, '+15035550150')).body).toEqual({ retryAfter: 60 });
    const early = await request(market, '+1 503 555 0150');
    expect(early.status).toBe(429);
    expect(early.body.retryAfter).toBeLessThanOrEqual(60);
    expect(early.headers.get('retry-after')).toBe(String(early.body.retryAfter));
    await skipResendWait(market);
    expect((await request(market, '+15035550150')).status).toBe(200);
  });

  test('a number gets ten codes an hour', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 10; sent++) {
      expect((await request(market, phone)).status).toBe(200);
      await skipResendWait(market);
    }
    const refused = await request(market, phone);
    expect(refused.status).toBe(429);
    expect(refused.body.retryAfter).toBeGreaterThan(3000);
  });

  test('only an approved partner signs in as one, apart from the customer with that number', async () => {
    const phone = newPhone();
    const refusal = {
      status: 403,
      body: { message: 'Number not registered as an approved partner' },
    };
    expect(await verify(market, phone, STAND_IN_CODE, 'partner')).toMatchObject(refusal);
    await market.sql(
      `INSERT INTO delivery_partners (phone, name, vehicle) VALUES ('${phone}', 'Rider', 'bike')`,
    );
    expect(await verify(market, phone, STAND_IN_CODE, 'partner')).toMatchObject(refusal);

    await market.sql(`UPDATE delivery_partners SET status = 'approved' WHERE phone = '${phone}'`);
    const { user } = (await verify(market, phone, STAND_IN_CODE, 'partner')).body;
    expect(user).toMatchObject({ role: 'partner', name: 'Rider' });
    expect((await verify(market, phone, STAND_IN_CODE)).body.user.uid).not.toBe(user.uid);

    await market.sql(`UPDATE delivery_partners SET status = 'suspended' WHERE phone = '${phone}'`);
    expect(await verify(market, phone, STAND_IN_CODE, 'partner')).toMatchObject(refusal);
  });
});

describe('the limit for a network address', () => {
  const market = sharedMarket({ SIGN_IN_LIMIT_PER_MINUTE: '3' });

  test('counts attempts made together, and lapses', async () => {
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => request(market, newPhone())));
    expect(statuses(answers)).toEqual([200, 200, 200, 429, 429]);
    const body = { email: 'someone@example.com', password: 'a guess' };
    expect((await market.guest.attempt('POST /auth/vendor/login', { body })).status).toBe(429);

    await market.sql('UPDATE sign_in_limits SET resets_at = now()');
    expect((await request(market, newPhone())).status).toBe(200);
  });
});

describe('in real use', () => {
  const env = { CODE_WEBHOOK_URL: '', CODE_WEBHOOK_SECRET: 'gateway secret' };
  const codes = new Map<string, string>();
  let gatewayAnswer: number | 'silence';
  let authorization: string | undefined;
  const gateway = createServer(async (incoming, response) => {
    const { phone, code } = (await json(incoming)) as { phone: string; code: string };
    codes.set(phone, code);
    authorization = incoming.headers.authorization;
    if (gatewayAnswer !== 'silence') response.writeHead(gatewayAnswer).end();
  });
  beforeAll(async () => {
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    env.CODE_WEBHOOK_URL = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/sms`;
  });
  afterAll(() => gateway.close().closeAllConnections());
  beforeEach(() => void (gatewayAnswer = 204));
  const market = sharedMarket(env, 'serve');

  async function sentCode(phone = newPhone()) {
    expect((await request(market, phone)).status).toBe(200);
    const code = codes.get(phone)!;
    return { phone, code, wrong: code === '000000' ? '000001' : '000000' };
  }

  test('the stand-in code does not work', async () => {
    expect((await verify(market, newPhone(), STAND_IN_CODE)).status).toBe(400);
  });

  test('a code goes to the gateway, is stored hashed and works once', async () => {
    const { phone, code } = await sentCode();
    expect(authorization).toBe('Bearer gateway secret');
    const [stored] = await market.sql(
      `SELECT code_hash FROM sign_in_codes WHERE phone = '${phone}'`,
    );
    expect(stored?.code_hash).toMatch(/^\$argon2id\$/);
    const answers = await Promise.all([1, 2, 3].map(() => verify(market, phone, code)));
    expect(statuses(answers)).toEqual([200, 400, 400]);
  });

  test('the fifth try still counts', async () => {
    const { phone, code, wrong } = await sentCode();
    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect((await verify(market, phone, wrong)).body).toMatchObject({ attemptsLeft });
    }
    expect((await verify(market, phone, code)).status).toBe(200);
  });

  test('guesses sent together get five tries between them', async () => {
    const { phone, code, wrong } = await sentCode();
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => verify(market, phone, wrong)),
    );
    expect(
      answers
        .map(({ body }) => body.attemptsLeft)
        .filter(Boolean)
        .sort(),
    ).toEqual([1, 2, 3, 4]);
    expect((await verify(market, phone, code)).status).toBe(400);
  });

  test('a code lives five minutes and is then swept', async () => {
    const { phone, code } = await sentCode();
    await market.sql(`UPDATE sign_in_codes SET expires_at = expires_at - interval '301 s'`);
    expect((await verify(market, phone, code)).body.message).toContain('Ask for a new one');
    await sweepSignIns(market.context.db);
    expect(await market.sql('SELECT FROM sign_in_codes')).toEqual([]);
  });

  test('a resend voids the earlier code', async () => {
    const first = await sentCode();
    let second = first;
    while (second.code === first.code) {
      await skipResendWait(market);
      second = await sentCode(first.phone);
    }
    expect((await verify(market, first.phone, first.code)).status).toBe(400);
    expect((await verify(market, first.phone, second.code)).status).toBe(200);
  });

  test("a wrong code does not reveal whether a number is a partner's", async () => {
    const { phone, code, wrong } = await sentCode();
    expect((await verify(market, phone, wrong, 'partner')).status).toBe(400);
    expect((await verify(market, phone, code, 'partner')).status).toBe(403);
    expect((await verify(market, phone, code)).status).toBe(200);
  });

  test('a failing gateway gives a clear error, and no wait before the next try', async () => {
    const phone = newPhone();
    gatewayAnswer = 500;
    expect(await request(market, phone)).toMatchObject({
      status: 503,
      body: { message: 'The code could not be sent. Try again in a moment' },
    });
    gatewayAnswer = 200;
    expect((await request(market, phone)).status).toBe(200);
  });

  test('a silent gateway times out', async () => {
    gatewayAnswer = 'silence';
    const sending = postCode(market.context.settings, { phone: newPhone(), code: '000000' }, 100);
    await expect(sending).rejects.toThrow('did not answer in time');
  });
});
