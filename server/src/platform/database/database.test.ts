import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  blankDatabase,
  freshDatabase,
  onPostgres,
  type TestDatabase,
} from '../../../test/database';
import { migrations } from '../../migrations';
import {
  appliedMigrations,
  type Database,
  type Db,
  isDatabaseDown,
  migrate,
  openDatabase,
} from '.';

let place: TestDatabase;
let database: Database;

beforeAll(async () => {
  place = await freshDatabase();
  database = await openDatabase(place);
});
afterAll(async () => {
  await database.close();
  await place.remove();
});

test('columns come back as plain JSON values under camelCase names', async () => {
  const { rows } = await sql`
    SELECT '2030-02-03 04:05:06.789123+02'::timestamptz AS placed_at, '2030-02-03'::date AS day,
      9007199254740991::int8 AS big, 12.5::numeric AS share, ARRAY[1, NULL]::int8[] AS list,
      '{"kept_as_is": 1}'::jsonb AS nested, ${Buffer.from([0, 255])}::bytea AS bytes,
      current_setting('TimeZone') AS zone, current_setting('jit') AS jit`.execute(database.db);
  expect(rows).toEqual([
    {
      placedAt: '2030-02-03T02:05:06.789Z',
      day: '2030-02-03',
      big: Number.MAX_SAFE_INTEGER,
      share: 12.5,
      list: [1, null],
      nested: { kept_as_is: 1 },
      bytes: Buffer.from([0, 255]),
      zone: 'UTC',
      jit: 'off',
    },
  ]);
});

test('a statement is prepared once, and still works after it has failed', async () => {
  await database.db.connection().execute(async (db) => {
    const divide = (by: number) => sql`SELECT 6 / ${by}::int AS quotient`.execute(db);
    const failure = await divide(0).catch((error) => error);
    expect(failure).toBeInstanceOf(pg.DatabaseError);
    expect(isDatabaseDown(failure)).toBe(false);
    expect((await divide(2)).rows).toEqual([{ quotient: 3 }]);
    const prepared = await sql`
      SELECT FROM pg_prepared_statements WHERE statement LIKE '%AS quotient'`.execute(db);
    expect(prepared.rows).toHaveLength(1);
  });
});

test('the number of prepared statements is bounded', async () => {
  await database.db.connection().execute(async (db) => {
    for (let n = 0; n < 600; n++) await sql`SELECT ${n}::int + ${sql.lit(n)}`.execute(db);
    const { rows } = await sql`SELECT FROM pg_prepared_statements`.execute(db);
    expect(rows.length).toBeLessThanOrEqual(500);
  });
});

test('listeners hear committed messages only, also after a connection is replaced', async () => {
  const heard: string[] = [];
  await database.listen('news', (payload) => heard.push(payload), vi.fn());
  await database.pool.query(`BEGIN; NOTIFY news, 'undone'; ROLLBACK`);
  (await database.pool.connect()).release(true);
  await database.pool.query('SELECT pg_notify($1, $2)', ['news', 'kept']);
  await expect.poll(() => heard).toEqual(['kept']);
});

test.runIf(onPostgres)('lost connections fail as "down" and are replaced', async () => {
  const heard: string[] = [];
  const onResume = vi.fn();
  await database.listen('weather', (payload) => heard.push(payload), onResume);
  const failure = await database.db
    .transaction()
    .execute(async (trx) => {
      await database.pool.query(`
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`);
      await sql`SELECT 1`.execute(trx);
    })
    .catch((error) => error);
  expect(isDatabaseDown(failure)).toBe(true);
  await expect.poll(() => onResume).toHaveBeenCalledOnce();
  await database.pool.query(`NOTIFY weather, 'clear'`);
  await expect.poll(() => heard).toEqual(['clear']);
});

describe('migrate', () => {
  test('refuses a database from a newer release', async () => {
    await expect(migrate(database, {})).rejects.toThrow(/newer release/);
  });

  test('a failing migration leaves nothing behind', async () => {
    const up = () => Promise.reject(new Error('broken'));
    const first = {
      up: (db: Db) => db.schema.createTable('half').addColumn('a', 'text').execute(),
    };
    await expect(migrate(database, { ...migrations, x1: first, x2: { up } })).rejects.toThrow(
      'broken',
    );
    expect(await appliedMigrations(database.db)).toEqual(Object.keys(migrations));
    await expect(database.pool.query('TABLE half')).rejects.toThrow(/does not exist/);
  });

  test.runIf(onPostgres)('several may start together on an empty database', async () => {
    const blank = await blankDatabase();
    const rivals = await Promise.all([1, 2, 3, 4].map(() => openDatabase(blank)));
    await Promise.all(rivals.map((rival) => migrate(rival)));
    expect(await appliedMigrations(rivals[0]!.db)).toEqual(Object.keys(migrations));
    await Promise.all(rivals.map((rival) => rival.close()));
    await blank.remove();
  });
});
