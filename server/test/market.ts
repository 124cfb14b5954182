import { afterAll, beforeAll } from 'vitest';
import { type Fixtures, fixtures, type Site } from '../../test-support/fixtures';
import { buildApp } from '../src/app';
import { type Context, createContext } from '../src/platform/context';
import { openDatabase } from '../src/platform/database';
import type { LiveEvent } from '../src/platform/events';
import { type Mode, readSettings } from '../src/platform/settings';
import { freshDatabase } from './database';

export interface Market extends Site, Fixtures {
  context: Context;
  /** Everything that the server's own code has published so far. */
  events: LiveEvent[];
  close(): Promise<void>;
}

const TEST_SETTINGS = {
  CURRENCY: 'USD',
  TIME_ZONE: 'America/Los_Angeles',
  RATE_LIMIT_PER_MINUTE: '1000000',
  SIGN_IN_LIMIT_PER_MINUTE: '1000000',
};

/** A server with no sample data, on loopback, on a database of its own. */
export async function startMarket(
  env: NodeJS.ProcessEnv = {},
  mode: Mode = 'demo',
): Promise<Market> {
  const { databaseUrl, dataDir, remove } = await freshDatabase();
  const location = { DATABASE_URL: databaseUrl, DATA_DIR: dataDir };
  const settings = readSettings({ ...TEST_SETTINGS, ...location, ...env }, mode);
  const database = await openDatabase(settings);
  const context = createContext(settings, database);
  const events: LiveEvent[] = [];
  context.events.subscribe((published) => events.push(...published));

  const app = await buildApp(context, { fastify: { logger: { level: 'error' } } });
  const site: Site = {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    sql: async (script) => [await database.pool.query(script)].flat().at(-1)?.rows ?? [],
  };
  return {
    ...site,
    ...fixtures(site),
    context,
    events,
    async close() {
      await app.close();
      await database.close();
      await remove();
    },
  };
}

/** One market for all the tests of a file or a describe block. */
export function sharedMarket(env?: NodeJS.ProcessEnv, mode?: Mode): Market {
  const market = {} as Market;
  beforeAll(async () => void Object.assign(market, await startMarket(env, mode)));
  afterAll(() => market.close());
  return market;
}
