import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serverProgram } from '../../scripts/lib/build-server.js';
import { type CommandLine, commandLine, type Env } from '../../test-support/command';
import { type Fixtures, fixtures, type Site } from '../../test-support/fixtures';

export interface Market extends Site, Fixtures {
  /** Runs another `marketplace` command on this market's database. */
  run: CommandLine['run'];
  close(): Promise<void>;
}

const HIGH_LIMITS = { RATE_LIMIT_PER_MINUTE: '1000000', SIGN_IN_LIMIT_PER_MINUTE: '1000000' };

/** Starts the built `marketplace demo` on a free loopback port, with a folder of its own. */
export async function startMarket(settings: Env = {}): Promise<Market> {
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-browser-'));
  const env = { ...HIGH_LIMITS, DATA_DIR: folder, ...settings };
  const { start, sql, run } = commandLine(env, [serverProgram]);
  const server = await start('demo');
  const site = { url: server.url, sql };
  return {
    ...site,
    ...fixtures(site),
    run,
    async close() {
      await server.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
