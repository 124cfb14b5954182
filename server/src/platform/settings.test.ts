import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings, settingNames } from './settings';

const real = {
  CURRENCY: 'EUR',
  TIME_ZONE: 'Europe/Paris',
  CODE_WEBHOOK_URL: 'https://sms.test/send',
};

test('the demo needs no settings, and serve gets safe defaults', () => {
  expect(readSettings({}, 'demo')).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    currency: 'USD',
    deliveryRangeKm: Infinity,
  });
  expect(readSettings({ ...real, PORT: '', DATABASE_URL: ' ' }, 'serve')).toMatchObject({
    demo: false,
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    deliveryFee: 300,
    deliveryRangeKm: 30,
    trustedProxies: undefined,
  });
});

test('serve names all that is missing at once', () => {
  expect(() => readSettings({ PORT: 'x' }, 'serve')).toThrow(
    /^PORT .*\nCURRENCY .*\nTIME_ZONE .*\nCODE_WEBHOOK_URL .*$/,
  );
});

test.each([
  ['PORT', '70000'],
  ['PORT', '0x50'],
  ['DELIVERY_FEE', '3.50'],
  ['DELIVERY_FEE', '-1'],
  ['DELIVERY_RANGE_KM', 'far'],
  ['PAYMENT_WINDOW_SECONDS', '0'],
  ['RATE_LIMIT_PER_MINUTE', '1e3'],
  ['CURRENCY', 'DOLLARS'],
  ['CURRENCY', 'ABC'],
  ['TIME_ZONE', 'Mars/Olympus'],
  ['TIME_ZONE', '+05:00'],
  ['DATABASE_URL', 'mysql://root:hunter2@db.test/shop'],
  ['CODE_WEBHOOK_URL', 'sms.test'],
  ['CODE_WEBHOOK_URL', 'http://sms.test/send'],
  ['CODE_WEBHOOK_URL', 'http://127.0.0.1.sms.test/send'],
  ['CODE_WEBHOOK_URL', 'https://me:hunter2@sms.test/send'],
  ['CODE_WEBHOOK_SECRET', 'hunter2\nmore'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'trace'],
])('%s=%j is refused by name, without repeating secrets', (name, value) => {
  const read = () => readSettings({ ...real, [name]: value }, 'serve');
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(read).not.toThrow(/hunter2/);
});

test('off loopback, serve wants a whole certificate pair or a named proxy', () => {
  const read = (more: object) => readSettings({ ...real, HOST: '0.0.0.0', ...more }, 'serve');
  expect(() => read({})).toThrow(/HOST .*TLS_CERT.*TRUST_PROXY/);
  expect(() => read({ TLS_CERT: 'cert.pem' })).toThrow(/^TLS_KEY/);
  expect(read({ TLS_CERT: 'c', TLS_KEY: 'k' }).tls).toEqual({ cert: 'c', key: 'k' });
  expect(read({ TRUST_PROXY: '10.0.0.0/24, ::1' }).trustedProxies).toEqual(['10.0.0.0/24', '::1']);
});

test('the manual lists every setting', () => {
  const manual = readFileSync(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
  expect(settingNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
