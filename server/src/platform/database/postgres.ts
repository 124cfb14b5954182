import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { MarketplaceClient, SESSION_SETTINGS } from './client';
import type { Engine } from './types';
import { startWatchdog } from './watchdog';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_PAUSE_MS = 250;
const OLDEST_VERSION = 15;
/** If the network drops a connection, the database frees its locks in 25 seconds, not two hours. */
const KEEP_ALIVE = `SET tcp_keepalives_idle = 10; SET tcp_keepalives_interval = 5;
  SET tcp_keepalives_count = 3`;

export async function openPostgres(connectionString: string): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'marketplace',
  };
  const watchdog = startWatchdog(config);
  const pool = new pg.Pool({
    ...config,
    Client: MarketplaceClient,
    max: POOL_SIZE,
    pipeline: true,
    // A connection is worth keeping: it holds the prepared statements.
    idleTimeoutMillis: 600_000,
    onConnect: (client) =>
      Promise.all([
        client.query(`${SESSION_SETTINGS}; ${KEEP_ALIVE}`),
        watchdog.watch(client as MarketplaceClient),
      ]),
  });
  // The pool drops a broken idle connection and opens another when needed.
  pool.on('error', () => {});
  await requireSupportedVersion(pool).catch(async (error: unknown) => {
    await pool.end();
    watchdog.stop();
    throw error;
  });

  const listeners = new Set<pg.Client>();
  let closed = false;

  const listen: Engine['listen'] = async (channel, onMessage, onResume) => {
    async function subscribe(): Promise<void> {
      const client = new MarketplaceClient(config);
      client.on('notification', ({ payload }) => onMessage(payload ?? ''));
      try {
        await client.connect();
        await watchdog.watch(client);
        await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
        if (closed) throw new Error('The database is closed.');
      } catch (error) {
        await client.end();
        throw error;
      }
      listeners.add(client);
      client.once('end', () => {
        listeners.delete(client);
        void resubscribe();
      });
    }

    async function resubscribe(): Promise<void> {
      while (!closed) {
        const subscribed = await subscribe().then(
          () => true,
          () => false,
        );
        if (subscribed) return onResume();
        await sleep(RECONNECT_PAUSE_MS);
      }
    }

    await subscribe();
  };

  return {
    kind: 'postgres',
    pool,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
      watchdog.stop();
    },
  };
}

async function requireSupportedVersion(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ major: number }>(
    `SELECT current_setting('server_version_num')::int / 10000 AS major`,
  );
  const major = rows[0]?.major ?? 0;
  if (major < OLDEST_VERSION) {
    throw new Error(`This is PostgreSQL ${major}; version ${OLDEST_VERSION} or later is needed.`);
  }
}
