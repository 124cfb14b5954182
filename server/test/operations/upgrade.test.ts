import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeBackup } from '../../src/cli/backup/backup';
import { restoreBackup } from '../../src/cli/backup/restore';
import { migrations } from '../../src/migrations';
import { appliedMigrations, migrate, openDatabase } from '../../src/platform/database';
import { blankDatabase } from '../database';

const names = Object.keys(migrations);

async function openBlank() {
  const place = await blankDatabase();
  const database = await openDatabase(place);
  onTestFinished(() => database.close().then(place.remove));
  return { database, place };
}

test.each(names.slice(0, -1))('a database and a backup left at %s are upgraded', async (last) => {
  const { database: earlier, place } = await openBlank();
  const itsMigrations = Object.entries(migrations).filter(([name]) => name <= last);
  await migrate(earlier, Object.fromEntries(itsMigrations));
  await earlier.pool.query(`INSERT INTO categories (id, name) VALUES ('toys', 'Toys')`);
  const file = join(place.dataDir, 'earlier.backup');
  await writeBackup(earlier.db, file);

  await migrate(earlier);
  const { database: restored } = await openBlank();
  await restoreBackup(restored, file);

  for (const { db, pool } of [earlier, restored]) {
    expect(await appliedMigrations(db)).toEqual(names);
    const added = await pool.query(`SELECT name FROM categories WHERE id = 'toys'`);
    expect(added.rows).toEqual([{ name: 'Toys' }]);
    const analysed = await pool.query(`
      SELECT attname FROM pg_attribute WHERE attrelid = 'orders'::regclass
        AND atttypid = 'jsonb'::regtype AND attstattarget IS DISTINCT FROM 0`);
    expect(analysed.rows).toEqual([{ attname: 'items' }]);
  }
});
