import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { appliedMigrations, type Db } from '../../platform/database';
import { listTables, quoted, type TableShape } from './catalog';
import { type BackupHeader, type BackupMarker, BATCH_SIZE, FORMAT, FORMAT_VERSION } from './format';

const MAX_BATCH_ROWS = 5000;

const line = (value: BackupHeader | BackupMarker): string => `${JSON.stringify(value)}\n`;

/** Batches grow while rows are small, so photos and ledger lines both use little memory. */
async function* readRows(db: Db, table: TableShape): AsyncGenerator<string[]> {
  const cells = table.columns.map((column) => `${quoted(column.name)}::text`).join(', ');
  const query = `SELECT to_json(ARRAY[${cells}])::text AS json FROM ${quoted(table.name)}`;
  await sql.raw(`DECLARE backup_rows NO SCROLL CURSOR FOR ${query}`).execute(db);
  for (let count = 1; ;) {
    const { rows } = await sql.raw<{ json: string }>(`FETCH ${count} FROM backup_rows`).execute(db);
    if (rows.length === 0) break;
    yield rows.map((row) => row.json);
    const size = rows.reduce((sum, row) => sum + row.json.length, 0);
    count = Math.min(count * 2, Math.ceil((count * BATCH_SIZE) / size), MAX_BATCH_ROWS);
  }
  await sql`CLOSE backup_rows`.execute(db);
}

/** Writes one snapshot of everything. `file` is replaced only once the new one is whole. */
export async function writeBackup(db: Db, file: string): Promise<{ rows: number }> {
  let rows = 0;

  async function* contents(snapshot: Db): AsyncGenerator<string> {
    const migrations = await appliedMigrations(snapshot);
    if (migrations.length === 0) {
      throw new Error('There is no marketplace here to back up. Check DATA_DIR or DATABASE_URL.');
    }
    const takenAt = new Date().toISOString();
    yield line({ format: FORMAT, version: FORMAT_VERSION, takenAt, migrations });
    for (const table of await listTables(snapshot)) {
      yield line({ table: table.name, columns: table.columns.map((column) => column.name) });
      for await (const batch of readRows(snapshot, table)) {
        rows += batch.length;
        yield `${batch.join('\n')}\n`;
      }
    }
    const sequences = await sql<{ name: string; last: string }>`
      SELECT sequencename AS name, last_value::text AS last FROM pg_sequences
      WHERE schemaname = current_schema() AND last_value IS NOT NULL`.execute(snapshot);
    yield line({ rows, sequences: sequences.rows });
  }

  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((snapshot) =>
        pipeline(
          contents(snapshot),
          createGzip({ level: constants.Z_BEST_SPEED }),
          createWriteStream(draft, { mode: 0o600, flags: 'wx', flush: true }),
        ),
      );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return { rows };
}
