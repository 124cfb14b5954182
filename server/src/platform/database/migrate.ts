import { type Migration, Migrator, sql } from 'kysely';
import { migrations } from '../../migrations';
import type { Database, Db } from './types';

type Migrations = Record<string, Migration>;

const MIGRATION_LOCK = sql`hashtext('marketplace migrations')`;

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`SELECT WHERE to_regclass('kysely_migration') IS NOT NULL`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM kysely_migration ORDER BY name COLLATE "C"`.execute(db);
  return rows.map((row) => row.name);
}

export async function migrate({ db }: Database, known: Migrations = migrations): Promise<void> {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !(name in known));
  if (unknown) {
    throw new Error(
      `The database was last used by a newer release (it has migration ${unknown}). Install that release.`,
    );
  }
  if (applied.length > 0 && applied.length === Object.keys(known).length) return;
  await db.connection().execute(async (connection) => {
    // The Migrator has a lock too, but makes its own tables before taking it.
    await sql`SELECT pg_advisory_lock(${MIGRATION_LOCK})`.execute(connection);
    const provider = { getMigrations: async (): Promise<Migrations> => known };
    const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
    await sql`SELECT pg_advisory_unlock(${MIGRATION_LOCK})`.execute(connection);
    if (error) throw error;
  });
}
