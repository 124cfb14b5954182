import { queryBuilderOn } from './builder';
import { openPostgres } from './postgres';
import type { Database, DatabaseLocation } from './types';

export { askFolderHolder, FolderInUseError } from './embedded/folder-lock';
export { isDatabaseDown } from './errors';
export { appliedMigrations, migrate } from './migrate';
export type { Tables } from './tables';
export { runTransaction, type Transaction } from './transaction';
export type { Database, DatabaseLocation, Db } from './types';

export async function openDatabase({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  const engine = databaseUrl
    ? await openPostgres(databaseUrl)
    : await (await import('./embedded/open')).openEmbedded(dataDir);
  return { ...engine, db: queryBuilderOn(engine.pool) };
}
