import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { openPostgres } from './postgres';
import type { Tables } from './tables';
import type { Database, DatabaseLocation } from './types';

export { askFolderHolder, FolderInUseError } from './embedded/folder-lock';
export { isDatabaseDown } from './errors';
export { appliedMigrations, migrate } from './migrate';
export type { Tables } from './tables';
export type { Database, DatabaseLocation, Db } from './types';

export async function openDatabase({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  const engine = databaseUrl
    ? await openPostgres(databaseUrl)
    : await (await import('./embedded/open')).openEmbedded(dataDir);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: engine.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { ...engine, db };
}
