import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { type Migration, sql } from 'kysely';
import { migrations } from '../../migrations';
import { appliedMigrations, type Database, type Db, migrate } from '../../platform/database';
import { splitLines } from '../../platform/lines';
import { listTables, quoted, type TableShape } from './catalog';
import {
  backupHeader,
  type BackupHeader,
  backupMarker,
  BATCH_SIZE,
  FORMAT_VERSION,
} from './format';

export interface RestoreResult {
  takenAt: string;
  rows: number;
  /** Tables and columns that someone added by hand, which no migration makes. */
  leftOut: string[];
}

type Lines = AsyncGenerator<string, undefined>;

const damaged = (): Error =>
  new Error('This is not a marketplace backup, or it is damaged or cut short.');

async function* readLines(file: string): Lines {
  try {
    yield* splitLines(
      pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8'),
    );
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? damaged() : error;
  }
}

function parseLine<T>(schema: { parse(value: unknown): T }, line = ''): T {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
}

/** A database that was only migrated, and never had a user, counts as empty. */
async function requireEmpty(db: Db, header: BackupHeader, applied: string[]): Promise<void> {
  const isEmpty =
    applied.length === 0
      ? (await listTables(db)).every((table) => table.name.startsWith('kysely_'))
      : applied.every((name) => header.migrations.includes(name)) &&
        (await sql`SELECT FROM users LIMIT 1`.execute(db)).rows.length === 0;
  if (!isEmpty) {
    throw new Error('The database is not empty. Point DATA_DIR or DATABASE_URL at a new one.');
  }
}

/**
 * Triggers would book every row a second time, and foreign keys would dictate an order. This
 * needs no superuser, and putting the keys back checks every one of them.
 */
async function withoutGuards<T>(db: Db, tables: TableShape[], load: () => Promise<T>): Promise<T> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    SELECT conrelid::regclass::text AS owner, conname AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint
    WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`.execute(db);
  const names = tables.map((table) => quoted(table.name));
  const run = (statements: string[]): Promise<unknown> =>
    sql.raw(statements.join('; ')).execute(db);

  await run([
    'SET CONSTRAINTS ALL IMMEDIATE',
    ...keys.map((key) => `ALTER TABLE ${key.owner} DROP CONSTRAINT ${quoted(key.name)}`),
    ...names.map((name) => `ALTER TABLE ${name} DISABLE TRIGGER USER`),
    `TRUNCATE ${names.join(', ')}`,
  ]);
  const result = await load();
  await run([
    ...names.map((name) => `ALTER TABLE ${name} ENABLE TRIGGER USER`),
    ...keys.map(
      (key) => `ALTER TABLE ${key.owner} ADD CONSTRAINT ${quoted(key.name)} ${key.definition}`,
    ),
    `ANALYZE ${names.join(', ')}`,
  ]);
  return result;
}

async function insertRows(
  db: Db,
  table: TableShape,
  saved: string[],
  rows: string[],
): Promise<void> {
  const columns = table.columns.filter((column) => saved.includes(column.name));
  const names = columns.map((column) => quoted(column.name));
  const cells = columns.map(
    (column) => `(cells ->> ${saved.indexOf(column.name)})::${column.type}`,
  );
  await sql`
    INSERT INTO ${sql.raw(`${quoted(table.name)} (${names.join(', ')})`)} OVERRIDING SYSTEM VALUE
    SELECT ${sql.raw(cells.join(', '))}
    FROM jsonb_array_elements(${`[${rows.join(',')}]`}::jsonb) AS cells`.execute(db);
}

async function loadRows(
  db: Db,
  tables: TableShape[],
  lines: Lines,
): Promise<Omit<RestoreResult, 'takenAt'>> {
  const leftOut: string[] = [];
  let table: TableShape | undefined;
  let savedColumns: string[] = [];
  let batch: string[] = [];
  let batchSize = 0;
  let rows = 0;
  let complete = false;

  async function flush(): Promise<void> {
    if (table && batch.length > 0) await insertRows(db, table, savedColumns, batch);
    rows += batch.length;
    batch = [];
    batchSize = 0;
  }

  for await (const line of lines) {
    complete = false;
    if (line.startsWith('[')) {
      batch.push(line);
      batchSize += line.length;
      if (batchSize >= BATCH_SIZE) await flush();
      continue;
    }
    await flush();
    const marker = parseLine(backupMarker, line);
    if ('table' in marker) {
      table = tables.find(({ name }) => name === marker.table);
      savedColumns = marker.columns;
      const known = table?.columns.map((column) => column.name);
      const unknown = savedColumns.filter((name) => !known?.includes(name));
      leftOut.push(...(known ? unknown.map((name) => `${marker.table}.${name}`) : [marker.table]));
    } else {
      await sql`
        SELECT setval(to_regclass(quote_ident(name)), last)
        FROM jsonb_to_recordset(${JSON.stringify(marker.sequences)}::jsonb) AS saved(name text, last int8)
      `.execute(db);
      complete = marker.rows === rows;
    }
  }
  if (!complete) throw damaged();
  return { rows, leftOut };
}

/** Loads a backup in one transaction, then brings it up to this release's schema. */
export async function restoreBackup(
  database: Database,
  file: string,
  known: Record<string, Migration> = migrations,
): Promise<RestoreResult> {
  const lines = readLines(file);
  try {
    const header = parseLine(backupHeader, (await lines.next()).value);
    if (header.version > FORMAT_VERSION || header.migrations.some((name) => !(name in known))) {
      throw new Error('This backup was made by a newer release. Restore it with that release.');
    }
    const applied = await appliedMigrations(database.db);
    await requireEmpty(database.db, header, applied);
    // This makes only the migrator's own tables, whose rows are in the backup like any other's.
    if (applied.length === 0) await migrate(database, {});

    const loaded = await database.db.transaction().execute(async (trx) => {
      for (const name of header.migrations.slice(applied.length)) await known[name]?.up(trx);
      const tables = await listTables(trx);
      return withoutGuards(trx, tables, () => loadRows(trx, tables, lines));
    });
    await migrate(database, known);
    return { takenAt: header.takenAt, ...loaded };
  } finally {
    await lines.return(undefined);
  }
}
