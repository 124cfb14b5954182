import type { Socket } from 'node:net';
import pg from 'pg';
import type { MarketplaceClient } from './client';

const TICK_MS = 1000;
/** Silence is counted in ticks, so a pause of this process is not held against the database. */
const SILENT_TICKS = 2;
const PROBE_TIMEOUT_MS = 5000;

interface Link {
  client: MarketplaceClient;
  socket: Socket;
  /** The database's process for this connection, once it has told us. */
  backend?: number;
  bytesRead: number;
  silentTicks: number;
  /** It is closed at the next tick, which leaves time for a reply that is on its way. */
  abandoned?: boolean;
}

export interface Watchdog {
  watch(client: MarketplaceClient): Promise<void>;
  stop(): void;
}

/** For each backend, whether it is at work, as opposed to waiting for its client. */
type Backends = Map<number | undefined, boolean>;

async function askAfterBackends(config: pg.ClientConfig): Promise<Backends | 'refused' | 'silent'> {
  const probe = new pg.Client(config).on('error', () => {});
  const deadline = setTimeout(() => probe.connection.stream.destroy(), PROBE_TIMEOUT_MS);
  try {
    await probe.connect();
    const { rows } = await probe.query<[number, boolean]>({
      text: `SELECT pid, wait_event_type IS DISTINCT FROM 'Client' FROM pg_stat_activity`,
      rowMode: 'array',
    });
    return new Map(rows);
  } catch (error) {
    // A refusal, such as "too many connections", comes from a database that is alive.
    return error instanceof pg.DatabaseError ? 'refused' : 'silent';
  } finally {
    await probe.end();
    clearTimeout(deadline);
  }
}

function isAbandoned(link: Link, wasLate: boolean, backends: Backends): boolean {
  const atWork = backends.get(link.backend);
  if (atWork === undefined) return wasLate || link.backend !== undefined;
  const stillSending = link.socket.writableLength > 0;
  return wasLate && !atWork && !stillSending;
}

/**
 * A time limit on statements would cut off imports, backups and lock waits. So when a reply is
 * late, a new connection asks whether the database is working on it. If it is not, or does not
 * answer, the late connection is closed, and its statements fail as they do in a crash.
 */
export function startWatchdog(config: pg.ClientConfig): Watchdog {
  const links = new Set<Link>();
  let probing = false;

  async function probe(late: Link[]): Promise<void> {
    const readBefore = new Map([...links].map((link) => [link, link.socket.bytesRead]));
    const backends = await askAfterBackends(config);
    for (const link of late) link.silentTicks = 0;
    if (backends === 'refused') return;
    // Idle connections that are dead go too, or each would hold up a later request.
    for (const [link, bytesRead] of readBefore) {
      if (link.socket.bytesRead > bytesRead) continue;
      link.abandoned = backends === 'silent' || isAbandoned(link, late.includes(link), backends);
    }
  }

  function tick(): void {
    for (const link of links) {
      const { client, socket } = link;
      const heard = socket.bytesRead > link.bytesRead;
      if (link.abandoned && !heard) socket.destroy();
      link.abandoned = false;
      link.bytesRead = socket.bytesRead;
      link.silentTicks = client.awaitsReply && !heard ? link.silentTicks + 1 : 0;
    }
    const late = [...links].filter(
      (link) => link.silentTicks >= SILENT_TICKS && !link.socket.destroyed,
    );
    if (probing || late.length === 0) return;
    probing = true;
    void probe(late).finally(() => (probing = false));
  }

  const timer = setInterval(tick, TICK_MS).unref();
  return {
    async watch(client) {
      const socket = client.connection.stream as Socket;
      const link: Link = { client, socket, bytesRead: 0, silentTicks: 0 };
      links.add(link);
      client.once('end', () => links.delete(link));
      const { rows } = await client.query<{ pid: number }>('SELECT pg_backend_pid() AS pid');
      link.backend = rows[0]?.pid;
    },
    stop: () => clearInterval(timer),
  };
}
