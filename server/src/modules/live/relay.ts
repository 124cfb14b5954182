import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { LiveEvent } from '../../platform/events';
import { deliver, type LiveServer } from './rooms';

const BATCH_MS = 20;
/** A batch this small fits in one NOTIFY, so the adapter needs no table for larger ones. */
const BATCH_BYTES = 7000;
const NEVER_MS = 2 ** 31 - 1;

export interface Relay {
  send(events: LiveEvent[]): void;
  close(): Promise<void>;
}

/**
 * The adapter keeps one connection to listen on, and never hands back a broken one, so it gets
 * its own and none from the requests' pool. One more sends, which keeps the batches in order.
 */
function adapterConnections(
  config: pg.ClientConfig,
  onListening: () => void,
): { pool: pg.Pool; close(): Promise<void> } {
  const sender = new pg.Pool({ ...config, max: 1 }).on('error', () => {});
  let listener: pg.Client | undefined;

  async function connect(): Promise<unknown> {
    const client = new pg.Client(config).on('error', () => {}).once('drain', onListening);
    listener = client;
    // Once closed, neither outcome may reach the adapter, which would try again for ever.
    await client.connect().finally(() => sender.ending && new Promise(() => {}));
    return Object.assign(client, { release: () => {} });
  }

  return {
    pool: { connect, query: sender.query.bind(sender) } as pg.Pool,
    async close() {
      await Promise.all([sender.end(), listener?.end()]);
    },
  };
}

/** Shares this process's events with the others on the same PostgreSQL, and delivers theirs. */
export async function startRelay(
  io: LiveServer,
  config: pg.ClientConfig,
  log: FastifyBaseLogger,
  onResume: () => void,
): Promise<Relay> {
  let onListening: () => void;
  const listening = new Promise<void>((resolve) => (onListening = resolve));
  const connections = adapterConnections(config, () => onListening());
  const errorHandler = (error: Error): void => log.warn({ err: error }, 'event relay failed');
  io.adapter(createAdapter(connections.pool, { errorHandler, cleanupInterval: NEVER_MS }));
  io.on('relay', (events) => deliver(io, events));
  await listening;
  onListening = onResume;

  let batch: LiveEvent[] = [];
  let bytes = 0;
  let timer: NodeJS.Timeout | undefined;

  function flush(): void {
    clearTimeout(timer);
    if (batch.length > 0) io.serverSideEmit('relay', batch);
    [batch, bytes, timer] = [[], 0, undefined];
  }

  return {
    send(events) {
      for (const event of events) {
        const size = Buffer.byteLength(JSON.stringify(event)) + 1;
        if (bytes + size > BATCH_BYTES) flush();
        batch.push(event);
        bytes += size;
      }
      timer ??= setTimeout(flush, BATCH_MS);
    },
    async close() {
      flush();
      await io.sockets.adapter.close();
      // The sender works in order, so this returns once the last batch is out.
      await connections.pool.query('select 1').catch(errorHandler);
      await connections.close();
    },
  };
}
