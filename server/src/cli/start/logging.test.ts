import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { loggerOptions, RequestLog } from './logging';

const market = sharedMarket();

test('failures are logged by kind and place, never with the values in them', async () => {
  let log = '';
  const app = Fastify({
    logger: { ...loggerOptions({ logLevel: 'info' }), stream: { write: (line) => (log += line) } },
    logController: new RequestLog(),
  });
  const failures = [
    () => market.sql(`INSERT INTO users (role, name) VALUES ('guest', 'Wilhelmina')`),
    () => market.sql(`DO $$ BEGIN RAISE 'No such person as Wilhelmina'; END $$`),
    async () => JSON.parse('{"name": Wilhelmina}'),
    () =>
      Promise.reject(
        new Error('Not sent', { cause: new Error('wilhelmina@a.test +15035550142 code 987654') }),
      ),
  ];
  app.get('/people/:name', async (request) => {
    for (const fail of failures) await fail().catch((err: Error) => request.log.error({ err }));
    return 'done';
  });
  await app.inject({
    url: '/people/Wilhelmina?q=Wilhelmina',
    headers: { authorization: 'Bearer Wilhelmina' },
  });

  expect(log).not.toMatch(/wilhelm|5550142|code 987654/i);
  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { level: 'error', err: { code: '23514', table: 'users', constraint: 'users_role_check' } },
    { err: { code: 'P0001' } },
    { err: { type: 'SyntaxError', stack: expect.stringContaining('logging.test.ts') } },
    { err: { message: 'Not sent', cause: { type: 'Error' } } },
    { level: 'info', method: 'GET', route: '/people/:name', status: 200 },
  ]);
});
