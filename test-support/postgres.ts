import { type ChildProcess, execFile, execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

export interface PostgresCluster {
  /** The address of the cluster's own `postgres` database. */
  url: string;
  /** Makes an empty database and returns its address. */
  createDatabase(name: string): Promise<string>;
  /** `crash` skips the shutdown checkpoint, so the next start has to recover. */
  stop(how?: 'fast' | 'crash'): Promise<void>;
  /** Starts again on the same port and files. */
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** The folder with PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debianVersions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  return [
    process.env.PG_BIN,
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debianVersions.map((version) => join(DEBIAN_FOLDER, version, 'bin')).reverse(),
  ].find((folder) => folder && existsSync(join(folder, 'initdb')));
}

export async function runSql(url: string, text: string): Promise<void> {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** Makes a database in the cluster at `url` and returns its address. */
export async function createDatabase(
  url: string,
  name: string,
  from = 'template0',
): Promise<string> {
  await runSql(url, `CREATE DATABASE ${name} TEMPLATE ${from}`);
  return new URL(`/${name}`, url).href;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster on loopback. Benchmarks want `durable`, which keeps fsync on. */
export async function startPostgres({ durable = false } = {}): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed. Install it, or set PG_BIN.');
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  await promisify(execFile)(
    join(programs, 'initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    options,
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    `fsync=${durable ? 'on' : 'off'}`,
  ].flatMap((setting) => ['-c', setting]);
  let server: ChildProcess;
  const isRunning = (): boolean => server.exitCode === null && server.signalCode === null;
  const stopOnExit = (): boolean => server.kill('SIGQUIT');

  const start = async (): Promise<void> => {
    server = spawn(join(programs, 'postgres'), ['-D', folder, ...settings], {
      ...options,
      stdio: 'ignore',
    });
    process.once('exit', stopOnExit);
    while (isRunning()) {
      try {
        return await runSql(url, 'SELECT');
      } catch {
        await sleep(50);
      }
    }
    throw new Error(`PostgreSQL did not start in ${folder}.`);
  };

  const stop: PostgresCluster['stop'] = async (how = 'fast') => {
    process.off('exit', stopOnExit);
    if (!isRunning()) return;
    server.kill(how === 'fast' ? 'SIGINT' : 'SIGQUIT');
    await once(server, 'exit');
  };

  await start();
  return {
    url,
    createDatabase: (name) => createDatabase(url, name),
    start,
    stop,
    async remove() {
      await stop('crash');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
