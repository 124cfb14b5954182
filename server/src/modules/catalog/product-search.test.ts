import { beforeAll, describe, expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { transact } from '../../platform/work';
import { insertProducts } from './product-writes';

const market = sharedMarket();
let customer, bakery, grocer;

const names = async (query) =>
  (await customer.call('GET /products', { query })).items.map((item) => item.name);

beforeAll(async () => {
  customer = await market.customer();
  bakery = await market.vendor({ storeName: 'Bakery' });
  grocer = await market.vendor({ storeName: 'Grocer' });
  const baked = { categoryId: 'bakery', cost: 90 };
  await market.product(bakery, { ...baked, name: 'Crème Brûlée', price: 450, tags: ['Dessert'] });
  await market.product(bakery, { ...baked, name: "Tarte à l'orange", price: 1200 });
  await market.product(bakery, { ...baked, name: 'Cream bun', active: false });
  await market.product(grocer, { name: 'Ice cream', price: 600, tags: ['frozen dessert'] });
  await market.product(grocer, { name: 'ЧАЙ Straße', price: 300 });
  await market.product(grocer, { name: 'Schwarzwälderkirsch', price: 2000 });
});

test.each([
  [{ q: 'CREM' }, ['Crème Brûlée']],
  [{ q: 'cre' }, ['Ice cream', 'Crème Brûlée']],
  [{ q: 'brûl  creme' }, ['Crème Brûlée']],
  [{ q: 'dess' }, ['Ice cream', 'Crème Brûlée']],
  [{ q: 'orange' }, ["Tarte à l'orange"]],
  [{ q: 'l’orange' }, ["Tarte à l'orange"]],
  [{ q: 'чай strasse' }, ['ЧАЙ Straße']],
  [{ q: 'ream' }, []],
  [{ q: 'schwarzwalde' }, ['Schwarzwälderkirsch']],
  [{ q: 'schwarzwalderk' }, ['Schwarzwälderkirsch']],
  [{ q: 'schwarzwalders' }, []],
  [{ q: "' & | ! :* \\" }, []],
  [{ q: 'dessert', categoryId: 'bakery' }, ['Crème Brûlée']],
  [{ minPrice: 450, maxPrice: 600 }, ['Ice cream', 'Crème Brûlée']],
])('%j finds %j', async (query, expected) => {
  expect(await names(query)).toEqual(expected);
});

test('a closed store stays in view, last, and a suspended one goes', async () => {
  await bakery.call('PATCH /vendor/store', { body: { isOpen: false } });
  const first = await customer.call('GET /stores', { query: { limit: 1 } });
  const second = await customer.call('GET /stores', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toMatchObject([
    { storeName: 'Grocer', isOpen: true, rating: null, city: 'Portland' },
    { storeName: 'Bakery', isOpen: false },
  ]);
  const { items } = await customer.call('GET /products', { query: { storeId: bakery.id } });
  expect(items).toMatchObject([{ storeOpen: false }, { storeOpen: false }]);
  expect(items[0]).not.toHaveProperty('cost');
  expect(await names({ ids: items[0].id })).toEqual([items[0].name]);

  await market.sql(`UPDATE vendors SET status = 'suspended' WHERE id = '${bakery.id}'`);
  expect(await names({ storeId: bakery.id })).toEqual([]);
  expect((await customer.attempt('GET /stores/:id', { params: { id: bakery.id } })).status).toBe(
    404,
  );
});

describe('behind many newer products', () => {
  const prices = [1, 2, 99, 100, 599, 600, 601, 4999, 5000, 5001, 99_999_999, 100_000_000];
  const older = Array.from({ length: 2400 }, (_, index) => ({
    name: `Bulk ${index % 50 === 0 ? 'saffron' : 'rice'} ${index % 7 === 0 ? 'tin' : 'bag'} ${index}`,
    categoryId: index % 11 === 0 ? 'pets' : 'groceries',
    price: prices[index % 13] ?? index,
  }));
  const newer = Array.from({ length: 900 }, (_, index) => ({
    name: `Bulk ${index % 100 === 0 ? 'saffron' : 'lentils'} ${index}`,
    categoryId: 'groceries',
    price: 700,
  }));
  let wholesaler;

  beforeAll(async () => {
    wholesaler = await market.vendor();
    const rival = await market.vendor({ storeName: 'Suspended' });
    const hidden = Array(150).fill({ name: 'Bulk saffron tin', categoryId: 'pets', price: 600 });
    await transact(market.context, (work) => insertProducts(work, rival.id, hidden));
    await market.sql(`UPDATE vendors SET status = 'suspended' WHERE id = '${rival.id}'`);
    await transact(market.context, (work) => insertProducts(work, wholesaler.id, older));
    // As if thousands more had been added and archived.
    await market.sql(`SELECT setval('products_seq_seq', 12000)`);
    await transact(market.context, (work) => insertProducts(work, wholesaler.id, newer));
    await transact(market.context, (work) => insertProducts(work, rival.id, hidden));
  });

  test.each([
    { q: 'bulk' },
    { q: 'saffron' },
    { q: 'rice' },
    { q: 'saf t' },
    { q: 'rice lentils' },
    { q: 'tin', categoryId: 'groceries' },
    { q: 'tin', categoryId: 'pets' },
    { q: 'bulk', maxPrice: 0 },
    { q: 'bulk', minPrice: 0, maxPrice: 1 },
    { q: 'bulk', minPrice: 600, maxPrice: 600 },
    { q: 'tin', minPrice: 100, maxPrice: 4999 },
    { q: 'tin', minPrice: 5001, maxPrice: Number.MAX_SAFE_INTEGER },
    { minPrice: 100_000_000 },
    { minPrice: Number.MAX_SAFE_INTEGER },
    { minPrice: 5000, maxPrice: 4999 },
  ])('%j pages through every match', async (filters) => {
    const { q = '', categoryId, minPrice = 0, maxPrice = Infinity } = filters;
    const wanted = [...older, ...newer].filter(
      (product) =>
        q.split(' ').every((word) => ` ${product.name.toLowerCase()}`.includes(` ${word}`)) &&
        product.categoryId === (categoryId ?? product.categoryId) &&
        product.price >= minPrice &&
        product.price <= maxPrice,
    );
    const limit = wanted.length > 500 ? 100 : 32;
    for (const storeId of wanted.length > 500 ? [undefined] : [undefined, wholesaler.id]) {
      const found = [];
      let cursor;
      do {
        const query = { ...filters, storeId, limit, cursor };
        const page = await customer.call('GET /products', { query });
        found.push(...page.items.map((item) => item.name));
        cursor = page.nextCursor;
      } while (cursor);
      expect(found).toEqual(wanted.map((product) => product.name).reverse());
    }
  });
});

test('the bands of a price range hold every price in it, and none far outside', async () => {
  const wrong = await market.sql(`
    WITH prices AS (SELECT DISTINCT round(1.23 ^ n)::int + off AS price
      FROM generate_series(0, 103) n, generate_series(0, 1) off),
    ranges AS MATERIALIZED (
      SELECT a.price AS low, b.price AS high, bands_covering(a.price, b.price) AS bands
      FROM prices a JOIN prices b ON a.price <= b.price AND (a.price::bigint + b.price) % 11 = 0)
    SELECT low, high, price FROM ranges, prices
    WHERE CASE WHEN price_bands(price) && bands THEN price NOT BETWEEN low * 0.998 AND high * 1.002
      ELSE price BETWEEN low AND high END`);
  expect(wrong).toEqual([]);
});

test('a word that fills the table is found behind an import that lacks it', async () => {
  const vendor = await market.vendor();
  // Long rows make enough pages for the search's sample to call the word common.
  const description = 'x'.repeat(1400);
  const product = (name) => ({ name, description, categoryId: 'home', price: 900 });
  const candles = Array.from({ length: 16_000 }, (_, index) => product(`Candle ${index}`));
  await transact(market.context, (work) => insertProducts(work, vendor.id, candles));
  await market.sql(`SELECT setval('products_seq_seq', nextval('products_seq_seq') + 7000)`);
  await transact(market.context, (work) => insertProducts(work, vendor.id, [product('Vase')]));

  const query = { q: 'candle', limit: 2 };
  const first = await customer.call('GET /products', { query });
  expect(first.items).toMatchObject([{ name: 'Candle 15999' }, { name: 'Candle 15998' }]);
  expect(await names({ ...query, cursor: first.nextCursor })).toEqual([
    'Candle 15997',
    'Candle 15996',
  ]);
  expect(await names({ q: 'candle 12345' })).toEqual(['Candle 12345']);
});
