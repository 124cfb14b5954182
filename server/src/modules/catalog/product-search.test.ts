import { beforeAll, expect, test } from 'vitest';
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

test('in a large catalogue, common and rare words both page to the end', async () => {
  const many = Array.from({ length: 3500 }, (_, index) => ({
    name: `Bulk ${index % 100 === 0 ? 'saffron' : 'rice'} ${index}`,
    categoryId: 'groceries',
    price: 100,
  }));
  await transact(market.context, (work) => insertProducts(work, grocer.id, many));
  for (const [q, limit] of [
    ['saffron', 32],
    ['bulk', 100],
  ]) {
    const found = [];
    let cursor;
    do {
      const page = await customer.call('GET /products', { query: { q, limit, cursor } });
      found.push(...page.items.map((item) => item.name));
      cursor = page.nextCursor;
    } while (cursor);
    const wanted = many.map((item) => item.name).filter((name) => name.toLowerCase().includes(q));
    expect(found).toEqual(wanted.reverse());
  }
  expect(await names({ q: 'ice cream' })).toEqual(['Ice cream']);
});
