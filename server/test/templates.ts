import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { buildServer } from '../../scripts/lib/build-server.js';
import { startPostgres } from '../../test-support/postgres';
import { migrate, openDatabase } from '../src/platform/database';

declare module 'vitest' {
  interface ProvidedContext {
    /** `folder` holds the embedded template and every test's data folder. */
    templates: { folder: string; clusterUrl?: string };
  }
}

/** Builds the command for tests that run it, and migrates one database, which tests copy. */
export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  await buildServer();
  const folder = await mkdtemp(join(tmpdir(), 'marketplace-test-'));
  const cluster = project.name === 'postgres' ? await startPostgres() : undefined;
  const teardown = async (): Promise<void> => {
    await cluster?.remove();
    await rm(folder, { recursive: true, force: true });
  };
  try {
    const template = await openDatabase({
      databaseUrl: await cluster?.createDatabase('migrated'),
      dataDir: join(folder, 'migrated'),
    });
    await migrate(template).finally(() => template.close());
  } catch (error) {
    await teardown();
    throw error;
  }
  project.provide('templates', { folder, clusterUrl: cluster?.url });
  return teardown;
}
