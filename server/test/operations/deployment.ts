import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import {
  type CommandLine,
  commandLine,
  type Env,
  type ServerProcess,
} from '../../../test-support/command';
import { type Fixtures, fixtures } from '../../../test-support/fixtures';
import type { Mode } from '../../src/platform/settings';
import { freshDatabase, type TestDatabase } from '../database';

export type Server = ServerProcess & Fixtures;

export interface Deployment extends Pick<CommandLine, 'run' | 'sql'> {
  dataDir: string;
  /** The last sign-in code sent to each number. */
  codes: Map<string, string>;
  start(more?: Env, mode?: Mode): Promise<Server>;
}

/** A database and an SMS gateway, for real `marketplace` processes. All of it ends with the test. */
export async function deploy(settings: Env = {}, given?: TestDatabase): Promise<Deployment> {
  const { databaseUrl, dataDir, remove } = given ?? (await freshDatabase());
  const codes = new Map<string, string>();
  const gateway = createServer(async (request, response) => {
    const { phone, code } = (await json(request)) as { phone: string; code: string };
    codes.set(phone, code);
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');

  const servers: Promise<ServerProcess>[] = [];
  onTestFinished(async () => {
    await Promise.allSettled(servers.map(async (server) => (await server).stop('SIGKILL')));
    gateway.close();
    await remove();
  });

  const location = { DATABASE_URL: databaseUrl, DATA_DIR: dataDir };
  const { run, sql } = commandLine(location);
  return {
    dataDir,
    codes,
    run,
    sql,
    async start(more = {}, mode = 'serve') {
      const starting = commandLine({
        ...location,
        CURRENCY: 'USD',
        TIME_ZONE: 'UTC',
        CODE_WEBHOOK_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
        RATE_LIMIT_PER_MINUTE: '1000000',
        SIGN_IN_LIMIT_PER_MINUTE: '1000000',
        ...settings,
        ...more,
      }).start(mode);
      servers.push(starting);
      const server = await starting;
      return {
        ...server,
        ...fixtures({ url: server.url, sql, codeFor: (phone) => codes.get(phone) }),
      };
    },
  };
}
