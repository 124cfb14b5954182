import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { get as httpsGet } from 'node:https';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { homeAddress, newPhone, STAND_IN_CODE } from '../../../test-support/fixtures';
import { freePort } from '../../../test-support/ports';
import { blankDatabase, onPostgres } from '../database';
import { deploy } from './deployment';

const locationSetting = onPostgres ? 'DATABASE_URL' : 'DATA_DIR';
const hasOpenssl = spawnSync('openssl', ['version']).status === 0;

test('serve starts from nothing, with no samples or stand-ins, and logs nothing personal', async () => {
  const site = await deploy({ CODE_WEBHOOK_SECRET: 'gateway-secret' }, await blankDatabase());
  const server = await site.start();
  expect(await server.guest.call('GET /config')).toMatchObject({
    demo: false,
    onlinePayment: false,
  });
  const body = { phone: newPhone(), code: STAND_IN_CODE };
  expect((await server.guest.attempt('POST /auth/otp/verify', { body })).status).toBe(400);

  const customer = await server.customer({ name: 'Wilhelmina' });
  expect((await customer.call('GET /stores')).items).toEqual([]);
  const vendor = await server.vendor();
  await server.order(customer, [[await server.product(vendor), 1]]);
  await customer.call('GET /products', { query: { q: 'embarrassing' } });
  await fetch(`${server.url}/nowhere?q=embarrassing`);
  await site.sql(`ALTER TABLE users ADD CHECK (name <> 'Wilhelmina Two')`);
  expect((await customer.attempt('PATCH /me', { body: { name: 'Wilhelmina Two' } })).status).toBe(
    500,
  );

  const { exitCode, stdout, stderr } = await server.stop();
  expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/orders', status: 200 }));
  expect(lines).toContainEqual(
    expect.objectContaining({ err: expect.objectContaining({ code: '23514' }) }),
  );
  const secrets = [
    ...['Wilhelmina', 'embarrassing', 'gateway-secret', homeAddress.line1],
    ...[customer.phone, customer.token, vendor.email, vendor.password, vendor.token],
  ];
  for (const secret of secrets) expect(stdout).not.toContain(secret);
  expect(JSON.stringify(lines.map((line) => ({ ...line, pid: 0 })))).not.toContain(
    site.codes.get(customer.phone),
  );
});

test('a real database refuses the demo, and another currency once it has prices', async () => {
  const site = await deploy();
  await (await site.start({ CURRENCY: 'EUR' })).stop();
  const server = await site.start({ CURRENCY: 'JPY' });
  await server.product(await server.vendor());
  await server.stop();
  await expect(site.start({ CURRENCY: 'EUR' })).rejects.toThrow('Exit 1: CURRENCY must stay JPY');
  await expect(site.start({}, 'demo')).rejects.toThrow(
    `${locationSetting} leads to a real marketplace`,
  );
});

test("serve refuses the demo's database", async () => {
  const site = await deploy();
  await (await site.start({}, 'demo')).stop();
  await expect(site.start()).rejects.toThrow(
    `Exit 1: ${locationSetting} leads to a database that the demo made`,
  );
});

test('serve names the setting that keeps it from starting', async () => {
  const site = await deploy();
  const squatter = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const notPem = import.meta.filename;
  const cases = [
    [{ TIME_ZONE: '' }, /^Exit 1: TIME_ZONE/],
    [{ HOST: '0.0.0.0' }, /^Exit 1: HOST .* plain HTTP/],
    [{ TLS_CERT: join(site.dataDir, 'none'), TLS_KEY: notPem }, /^Exit 1: TLS_CERT cannot be read/],
    [{ TLS_CERT: notPem, TLS_KEY: notPem }, /^Exit 1: TLS_CERT and TLS_KEY must/],
    [{ DATABASE_URL: '', DATA_DIR: notPem }, /^Exit 1: .*DATA_DIR/],
    [
      { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/shop` },
      /^Exit 1: (?!.*hunter2).*DATABASE_URL/,
    ],
    [
      { PORT: String((squatter.address() as AddressInfo).port) },
      /^Exit 1: PORT \d+ is already in use/,
    ],
  ] as const;
  for (const [settings, message] of cases)
    await expect(site.start(settings)).rejects.toThrow(message);
});

test.runIf(hasOpenssl)('with a certificate, serve speaks TLS only', async () => {
  const site = await deploy();
  const tls = { TLS_CERT: join(site.dataDir, 'cert.pem'), TLS_KEY: join(site.dataDir, 'key.pem') };
  spawnSync('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' '),
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', tls.TLS_CERT, '-keyout', tls.TLS_KEY],
  ]);
  const { url } = await site.start(tls);
  const [response] = await once(
    httpsGet(`${url}/health`, { ca: await readFile(tls.TLS_CERT) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

test.each([
  ['loopback', [200, 200]],
  ['192.0.2.1', [200, 429]],
  ['', [200, 429]],
])('X-Forwarded-For is believed only from the named proxy (%j)', async (proxy, expected) => {
  const { url } = await (
    await deploy()
  ).start({ TRUST_PROXY: proxy, SIGN_IN_LIMIT_PER_MINUTE: '1' });
  const askAs = async (client: string) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': client };
    const body = JSON.stringify({ phone: newPhone() });
    return (await fetch(`${url}/auth/otp/request`, { method: 'POST', headers, body })).status;
  };
  expect([await askAs('198.51.100.1'), await askAs('198.51.100.2')]).toEqual(expected);
});

test('on SIGTERM a running request is finished, new ones are not taken, and the exit is clean', async () => {
  const server = await (await deploy()).start();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const running = httpRequest(`${server.url}/auth/otp/request`, { method: 'POST', headers });
  await once(running, 'continue');

  const stopping = server.stop();
  const isRefused = () =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    );
  await expect.poll(isRefused).toBe(true);
  const [response] = await once(running.end(JSON.stringify({ phone: newPhone() })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopping).exitCode).toBe(0);
});

test.skipIf(onPostgres)(
  'a second server on one embedded folder is refused, and the first goes on',
  async () => {
    const site = await deploy();
    const first = await site.start();
    await expect(site.start()).rejects.toThrow(/^Exit 1: DATA_DIR .* is in use by another/);
    expect((await first.vendor()).user.role).toBe('vendor');
  },
);
