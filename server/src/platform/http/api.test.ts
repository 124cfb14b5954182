import { routes } from '@marketplace/contract';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';

const market = sharedMarket({ CODE_WEBHOOK_SECRET: 'hush' });

test('/config gives the listed settings and no others', async () => {
  expect(await market.guest.call('GET /config')).toEqual({
    currency: 'USD',
    timeZone: 'America/Los_Angeles',
    deliveryFee: 300,
    onlinePayment: true,
    demo: true,
  });
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/products/%E0%A4', 400, 'invalid'],
])('%s is answered in the usual error form', async (path, status, code) => {
  const response = await fetch(market.url + path);
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('the OpenAPI document describes every route of the contract', async () => {
  const { paths } = await (await fetch(`${market.url}/openapi.json`)).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});
