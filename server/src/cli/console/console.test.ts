import { describe, expect, test, vi } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { asJson, asTable } from './format';
import { runScript } from './run-script';
import { isComplete } from './statements';

test.each([
  ['SELECT 1;', true],
  ['SELECT 1', false],
  ["SELECT 'a;", false],
  ["SELECT 'it''s'; -- isn't it\n", true],
  ["SELECT E'it\\'s';", true],
  ['DO $x$ BEGIN PERFORM 1;', false],
  ['DO $$ BEGIN PERFORM 1; END $$;', true],
  ['/* ;', false],
  ['BEGIN; DELETE FROM devices;', false],
  ['BEGIN; SAVEPOINT a; ROLLBACK TO a;', false],
  ['begin; DELETE FROM devices; rollback;', true],
])('typed %j is complete: %s', (typed, complete) => {
  expect(isComplete(typed)).toBe(complete);
});

test("users' text cannot steer the terminal, and JSON still holds it exactly", () => {
  const name = 'Shop\u001b[2J\u009b\u202e\n';
  const result = { tag: 'SELECT 1', columns: ['store_name', 'rating'], rows: [[name, null]] };
  expect(asTable(result).split('\n')).toEqual([
    'store_name                      | rating',
    '--------------------------------+-------',
    'Shop\\u001b[2J\\u009b\\u202e\\u000a |',
    '(1 row)',
  ]);
  expect(asJson(result)).toMatch(/^[ -~]+$/);
  expect(JSON.parse(asJson(result))).toEqual([{ store_name: name, rating: null }]);
});

describe('a script', () => {
  const market = sharedMarket();
  const run = (script: string) => runScript(market.context.database.pool, script);
  const addCategory = `INSERT INTO categories (id, name, sort) VALUES ('kites', 'Kites', 999)`;
  const kites = () => market.sql(`SELECT FROM categories WHERE id = 'kites'`);

  test('gives each statement its own result', async () => {
    const { statements } = await run(`
      UPDATE categories SET sort = sort WHERE false;
      SELECT 2::int8 AS on_hand, interval '1 day' AS wait, '\\x00ff'::bytea AS bytes`);
    expect(statements).toEqual([
      { tag: 'UPDATE 0', columns: [], rows: [] },
      { tag: 'SELECT 1', columns: ['on_hand', 'wait', 'bytes'], rows: [[2, '1 day', '\\x00ff']] },
    ]);
  });

  test.each(['', 'BEGIN;'])('that fails changes nothing (%j)', async (opening) => {
    await expect(run(`${opening} ${addCategory}; SELECT 1 / 0`)).rejects.toThrow(
      /division by zero/,
    );
    expect(await kites()).toEqual([]);
  });

  test('that leaves a transaction open is rolled back, and says so', async () => {
    const { notices } = await run(`BEGIN; ${addCategory}`);
    expect(notices).toEqual([expect.stringMatching(/rolled back/)]);
    expect(await kites()).toEqual([]);
  });

  test("cannot undo the server's own transaction", async () => {
    let script;
    await market.context.db.transaction().execute(async (trx) => {
      await trx.insertInto('categories').values({ id: 'yarn', name: 'Yarn', sort: 998 }).execute();
      script = run('ROLLBACK');
      await new Promise(setImmediate);
    });
    await script;
    expect(await market.sql(`SELECT FROM categories WHERE id = 'yarn'`)).toHaveLength(1);
  });

  test('leaves no mark on the session that the server goes on with', async () => {
    const { database, db } = market.context;
    const lookUp = () =>
      db.selectFrom('categories').select('id').where('id', '=', 'bakery').execute();
    const heard = vi.fn();
    await database.listen('bell', heard, vi.fn());
    await lookUp();
    await run(`DEALLOCATE ALL; UNLISTEN *; SET TimeZone = 'Asia/Tokyo'; SET search_path = nowhere`);
    await run('SET SESSION AUTHORIZATION pg_monitor');
    expect(await lookUp()).toEqual([{ id: 'bakery' }]);
    expect(await market.sql('SHOW TimeZone')).toEqual([{ TimeZone: 'UTC' }]);
    await run(`NOTIFY bell, 'rung'`);
    await expect.poll(() => heard).toHaveBeenCalledExactlyOnceWith('rung');
  });

  test('may not wait for COPY data', async () => {
    await expect(run('COPY categories FROM STDIN')).rejects.toThrow(/does not work here/);
  });
});
