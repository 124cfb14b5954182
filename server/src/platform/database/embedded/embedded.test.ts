import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { freshDatabase, onPostgres, type TestDatabase } from '../../../../test/database';
import { openDatabase } from '..';
import { askFolderHolder, FolderInUseError, lockFolder } from './folder-lock';
import { UPKEEP_INTERVAL_MS } from './upkeep';

describe.skipIf(onPostgres)('the embedded database', () => {
  let place: TestDatabase;
  beforeEach(async () => {
    place = await freshDatabase();
  });
  afterEach(async () => {
    vi.useRealTimers();
    vi.restoreAllMocks();
    await place.remove();
  });

  test('syncs the write-ahead log to disk on every commit', async () => {
    const { pool, close } = await openDatabase(place);
    await pool.query('CREATE TABLE notes (n int)');
    const syncedFiles: number[] = [];
    const fsync = fs.fsyncSync;
    vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
      syncedFiles.push(fs.fstatSync(fd).ino);
      fsync(fd);
    });
    for (let n = 0; n < 5; n++) await pool.query('INSERT INTO notes VALUES ($1)', [n]);
    const { rows } = await pool.query('SELECT pg_walfile_name(pg_current_wal_lsn()) AS name');
    const log = await stat(join(place.dataDir, 'database', 'pg_wal', rows[0].name));
    expect(syncedFiles.filter((file) => file === log.ino)).toHaveLength(5);
    await close();
  });

  test('vacuums, analyses and checkpoints on a schedule', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const { pool, close } = await openDatabase(place);
    await pool.query('CREATE TABLE churn AS SELECT generate_series(1, 2000) AS n');
    await pool.query('UPDATE churn SET n = n + 1');
    const { rows } = await pool.query('SELECT pg_current_wal_lsn() AS position');
    vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
    vi.useRealTimers();
    const progress = `
      SELECT vacuum_count, analyze_count, redo_lsn >= $1 AS checkpointed
      FROM pg_stat_user_tables, pg_control_checkpoint() WHERE relname = 'churn'`;
    await expect
      .poll(async () => (await pool.query(progress, [rows[0].position])).rows)
      .toEqual([{ vacuum_count: 1, analyze_count: 1, checkpointed: true }]);
    await close();
  });

  test('refuses files of another PostgreSQL version, and leaves the folder free', async () => {
    await writeFile(join(place.dataDir, 'database', 'PG_VERSION'), '17\n');
    await expect(openDatabase(place)).rejects.toThrow(/version 17.*marketplace backup/);
    await (await lockFolder(place.dataDir)).release();
  });

  test.each([
    ['short', 'a'],
    ['long', 'long'.repeat(50)],
  ])('a folder with a %s path has one holder, who answers requests', async (_kind, name) => {
    const dataDir = join(place.dataDir, name);
    const lock = await lockFolder(dataDir);
    await expect(lockFolder(dataDir)).rejects.toThrow(FolderInUseError);
    await (await lockFolder(`${dataDir}-neighbour`)).release();
    expect((await stat(join(dataDir, 'run'))).mode & 0o777).toBe(0o700);

    expect(await askFolderHolder(dataDir, 'too early')).toBeUndefined();
    lock.answerRequests(async (request) => ({ echo: request }));
    expect(await askFolderHolder(dataDir, 'a\nb')).toEqual({ result: { echo: 'a\nb' } });

    await lock.release();
    expect(await readdir(join(dataDir, 'run'))).toEqual([]);
    await (await lockFolder(dataDir)).release();
  });

  test('a holder keeps the lock while it is busy, and one rival gets it after kill -9', async () => {
    const dataDir = join(place.dataDir, 'contested');
    await mkdir(dataDir);
    const script = `
      const { lockFolder } = await import(${JSON.stringify(new URL('folder-lock.ts', import.meta.url))});
      await lockFolder(process.argv[1]);
      process.stdout.write('locked', () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0));`;
    const holder = spawn(process.execPath, [
      '--import=tsx',
      '--input-type=module',
      '-e',
      script,
      dataDir,
    ]);
    onTestFinished(() => void holder.kill('SIGKILL'));
    await once(holder.stdout, 'data');
    await expect(lockFolder(dataDir)).rejects.toThrow(/in use by another marketplace process/);

    holder.kill('SIGKILL');
    await once(holder, 'exit');
    const rivals = await Promise.allSettled([1, 2, 3].map(() => lockFolder(dataDir)));
    const winners = rivals.filter((rival) => rival.status === 'fulfilled');
    expect(winners).toHaveLength(1);
    await winners[0]!.value.release();
  });
});
