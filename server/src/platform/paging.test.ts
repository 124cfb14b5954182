import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { sharedMarket } from '../../test/market';
import { insertProducts, listOwnProducts } from '../modules/catalog';
import { listMoves, writeBatch } from '../modules/stock';
import { transact } from './work';

const market = sharedMarket();
let largest;

async function storeOf(size) {
  const { id } = await market.vendor();
  await transact(market.context, async (work) => {
    const products = Array(size).fill({ name: 'Jam', categoryId: 'other', price: 100 });
    const ids = await insertProducts(work, id, products);
    const moves = ids.map((productId) => ({ productId, kind: 'received', onHandDelta: 1 }));
    await writeBatch(work, id, moves);
  });
  return id;
}

beforeAll(async () => {
  for (let small = 0; small < 8; small++) await storeOf(30);
  await market.sql('ANALYZE');
  largest = await storeOf(1500);
});

test.each([
  ['stock_moves', listMoves],
  ['products', listOwnProducts],
])('a store far above the average reads only a page of %s for a page', async (table, list) => {
  const counted = sql`
    select sum(pg_stat_get_xact_tuples_returned(indexrelid)) as entries
    from pg_index where indrelid = ${table}::regclass`;
  await transact(market.context, async ({ db }) => {
    const entriesRead = async () => (await counted.execute(db)).rows[0].entries;
    const { nextCursor: cursor } = await list(db, largest, { limit: 500 });
    const before = await entriesRead();
    expect((await list(db, largest, { limit: 100, cursor })).items).toHaveLength(100);
    const read = (await entriesRead()) - before;
    expect(read).toBeGreaterThan(100);
    expect(read).toBeLessThan(300);
  });
});
