import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { inject } from 'vitest';
import { createDatabase, runSql } from '../../test-support/postgres';

const { folder, clusterUrl } = inject('templates');

export const onPostgres = clusterUrl !== undefined;

export interface TestDatabase {
  databaseUrl?: string;
  dataDir: string;
  remove(): Promise<void>;
}

async function makeDatabase(migrated: boolean): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(folder, 'data-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (!clusterUrl) {
    if (migrated) await cp(join(folder, 'migrated'), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  return {
    databaseUrl: await createDatabase(clusterUrl, name, migrated ? 'migrated' : undefined),
    dataDir,
    async remove() {
      await runSql(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}

/** A migrated database of the kind that this run tests. */
export const freshDatabase = (): Promise<TestDatabase> => makeDatabase(true);

/** The same with no tables yet. */
export const blankDatabase = (): Promise<TestDatabase> => makeDatabase(false);
