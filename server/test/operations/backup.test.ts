import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../../test-support/api-client';
import { writeBackup } from '../../src/cli/backup/backup';
import { listTables } from '../../src/cli/backup/catalog';
import { restoreBackup } from '../../src/cli/backup/restore';
import { migrations } from '../../src/migrations';
import { appliedMigrations, type Db, openDatabase } from '../../src/platform/database';
import { blankDatabase, freshDatabase, onPostgres } from '../database';
import { unbalancedProducts } from '../ledger';
import { sharedMarket } from '../market';
import { deploy } from './deployment';

const AWKWARD_NAME = `Crème "brûlée" \\N {a,b} 🍮`;

test('a backup taken among checkouts restores, whole, into an embedded database and back', async () => {
  const source = await deploy();
  const server = await source.start();
  const [customer, vendor] = await Promise.all([server.customer(), server.vendor()]);
  const upload = new FormData();
  const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  upload.set('file', new Blob([new Uint8Array(await picture.png().toBuffer())]), 'teal.png');
  const photo = await vendor.call('POST /photos', { body: upload as never });
  const photoAt = async (origin: string) => (await fetch(origin + photo.url)).arrayBuffer();
  const product = await server.product(vendor, {
    name: AWKWARD_NAME,
    stock: 1e6,
    photos: [photo.url],
  });
  const first = await server.order(customer, [[product, 1]]);

  const file = join(source.dataDir, 'first.backup');
  let outcome;
  const saving = source.run(['backup', file]).then((ended) => (outcome = ended));
  while (!outcome) await server.order(customer, [[product, 1]]);
  expect(await saving).toMatchObject({ exitCode: 0 });
  expect((await stat(file)).mode & 0o777).toBe(0o600);

  // With PostgreSQL at both ends, this crosses between the two kinds in each direction.
  const middle = await deploy({}, { ...(await blankDatabase()), databaseUrl: undefined });
  const target = await deploy({}, await blankDatabase());
  const again = join(source.dataDir, 'second.backup');
  expect(await middle.run(['restore', file])).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await middle.run(['backup', again])).toMatchObject({ exitCode: 0 });
  expect(await target.run(['restore', again])).toMatchObject({ exitCode: 0, stderr: '' });

  const restored = await target.start();
  const sameCustomer = { ...customer, ...apiClient(restored.url, customer.token) };
  expect(await sameCustomer.call('GET /orders/:id', { params: { id: first.id } })).toEqual(
    await customer.call('GET /orders/:id', { params: { id: first.id } }),
  );
  expect(Buffer.from(await photoAt(restored.url))).toEqual(Buffer.from(await photoAt(server.url)));
  const [last] = (await sameCustomer.call('GET /orders')).items;
  expect((await restored.order(sameCustomer, [[product, 1]])).number).toBeGreaterThan(last!.number);
  expect(await unbalancedProducts(target)).toEqual([]);
  await expect(target.sql('DELETE FROM stock_moves')).rejects.toThrow(/cannot be changed/);
}, 180_000);

describe('restore', () => {
  const market = sharedMarket();

  async function backUp(name: string) {
    const file = join(market.context.settings.dataDir, name);
    await writeBackup(market.context.db, file);
    return file;
  }

  async function open(making = blankDatabase()) {
    const place = await making;
    const database = await openDatabase(place);
    onTestFinished(() => database.close().then(place.remove));
    return database;
  }

  async function everything(db: Db) {
    const read = async (query: string) => (await sql.raw(`${query} ORDER BY 1`).execute(db)).rows;
    const contents = [
      await read(
        `SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f'`,
      ),
      await read(`SELECT tgname || tgenabled::text FROM pg_trigger WHERE NOT tgisinternal`),
      await read(`SELECT sequencename || last_value FROM pg_sequences`),
    ];
    for (const { name } of await listTables(db))
      contents.push(await read(`SELECT t::text FROM ${name} t`));
    return contents;
  }

  test('gives back every row, key, trigger and sequence, and leaves a used database alone', async () => {
    const people = {
      customer: await market.customer(),
      vendor: await market.vendor(),
      partner: await market.partner(),
    };
    const product = await market.product(people.vendor, {
      description: 'a\nb\tc\u2028d',
      tags: ['NULL', 'a,"b"'],
    });
    await market.advance(await market.order(people.customer, [[product, 2]]), 'delivered', people);
    const file = await backUp('whole');

    const target = await open(freshDatabase());
    await restoreBackup(target, file);
    expect(await everything(target.db)).toEqual(await everything(market.context.db));
    await expect(restoreBackup(target, file)).rejects.toThrow(/not empty/);
  });

  test('a bad file loads nothing, and a good one then migrates to a later release', async () => {
    const file = await backUp('good');
    const bytes = await readFile(file);
    const text = gunzipSync(bytes).toString();
    const badFiles = [
      [Buffer.from('name,price\n'), /not a marketplace backup/],
      [bytes.subarray(0, -6), /damaged/],
      [gzipSync(text.replace(/.*\n$/, '')), /cut short/],
      [gzipSync(text.replace(/\["bakery".*\n/, '')), /damaged/],
      [gzipSync(text.replace('"version":1', '"version":2')), /newer release/],
      [gzipSync(text.replace('"migrations":[', '"migrations":["9999-future",')), /newer release/],
    ] as const;
    const target = await open();
    for (const [content, message] of badFiles) {
      await writeFile(`${file}.bad`, content);
      await expect(restoreBackup(target, `${file}.bad`)).rejects.toThrow(message);
      expect(await appliedMigrations(target.db)).toEqual([]);
    }

    const up = async (db: Db) =>
      void (await sql`ALTER TABLE categories RENAME sort TO place`.execute(db));
    await restoreBackup(target, file, { ...migrations, '9000-later': { up } });
    const { rows } = await target.pool.query(`SELECT place FROM categories WHERE id = 'bakery'`);
    expect(rows).toEqual([{ place: expect.any(Number) }]);
  });

  test('names what the operator added by hand, and restores the rest', async () => {
    await market.sql('CREATE TABLE scratch AS SELECT 1 AS n; ALTER TABLE categories ADD memo text');
    const file = await backUp('extended');
    await market.sql('DROP TABLE scratch; ALTER TABLE categories DROP memo');
    const { leftOut } = await restoreBackup(await open(), file);
    expect(leftOut).toEqual(['categories.memo', 'scratch']);
  });

  test.runIf(onPostgres)(
    'a backup of the wrong place fails, and keeps the last good file',
    async () => {
      const file = await backUp('kept');
      const before = await readFile(file);
      await expect(writeBackup((await open()).db, file)).rejects.toThrow(/no marketplace here/);
      expect(await readFile(file)).toEqual(before);
      expect((await readdir(market.context.settings.dataDir)).join()).not.toContain('partial');
    },
  );
});
