import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/market';
import { openShop } from '../../../test/shop';

const market = sharedMarket();

const edit = (vendor, { id }, body) =>
  vendor.attempt('PATCH /vendor/products/:id', { params: { id }, body });
const names = async (vendor, query) =>
  (await vendor.call('GET /vendor/products', { query })).items.map((item) => item.name);

test('opened at 10, an order takes 3, a new price is saved: 7 for sale', async () => {
  const { vendor, product, order } = await openShop(market, {
    stock: 10,
    sku: 'A1',
    tags: ['oat'],
  });
  await order(3);
  const { body } = await edit(vendor, product, { price: 1200, stock: 10, onHand: 10 });
  expect(body).toMatchObject({ price: 1200, stock: 7, onHand: 10, sku: 'A1', tags: ['oat'] });
});

test('a bad field is named', async () => {
  const { vendor, product } = await openShop(market);
  const mistakes = {
    name: 'x',
    price: 0,
    categoryId: 'no-such',
    photos: [`/photos/${randomUUID()}`],
    description: 'a\0b',
  };
  for (const [field, value] of Object.entries(mistakes)) {
    const { status, body } = await edit(vendor, product, { [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
});

test('codes are unique in a store, whatever their case or leading zeros', async () => {
  const { vendor, product } = await openShop(market, { sku: 'oat-1', barcode: '036000291452' });
  const other = await market.product(vendor, { sku: '', barcode: ' ' });
  expect(other).toMatchObject({ sku: null, barcode: null });
  for (const body of [{ sku: 'OAT-1' }, { barcode: '0036000291452' }]) {
    expect((await edit(vendor, other, body)).body).toMatchObject({
      code: 'taken',
      productId: product.id,
    });
    expect((await edit(vendor, product, body)).status).toBe(200);
  }
  expect((await openShop(market, { sku: 'oat-1' })).product.sku).toBe('oat-1');
});

test('two products added at once cannot share a code', async () => {
  const vendor = await market.vendor();
  const body = { name: 'Twin', categoryId: 'other', price: 1, stock: 1, sku: 'T' };
  const answers = await Promise.all(
    [1, 2].map(() => vendor.attempt('POST /vendor/products', { body })),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
});

test('archiving hides a product and keeps its stock until it is brought back', async () => {
  const { vendor, customer, product } = await openShop(market, { barcode: '0012' });
  const params = { id: product.id };
  await vendor.call('DELETE /vendor/products/:id', { params });
  expect((await customer.attempt('GET /products/:id', { params })).status).toBe(404);
  expect(await names(vendor, {})).toEqual([]);
  expect(await names(vendor, { archived: 'true' })).toEqual(['Oat milk']);
  expect(await names(vendor, { code: '12' })).toEqual(['Oat milk']);
  await edit(vendor, product, { archived: false });
  expect(await customer.call('GET /products/:id', { params })).toMatchObject({ stock: 10 });
});

test('a vendor finds products by part of a name, SKU or barcode, as plain text', async () => {
  const { vendor } = await openShop(market, { name: 'Crème brûlée', sku: 'DES-77' });
  await market.product(vendor, { name: '100% juice', barcode: '036000291452', active: false });
  const found = { 'BRULEE cre': 0, 'des-7': 0, '%': 1, '0036000291452': 1, '2914': 1 };
  for (const [q, index] of Object.entries(found)) {
    expect(await names(vendor, { q })).toEqual([['Crème brûlée', '100% juice'][index]]);
  }
  expect(await names(vendor, { q: '_' })).toEqual([]);
  expect(await names(vendor, { active: 'false' })).toEqual(['100% juice']);

  const first = await vendor.call('GET /vendor/count-sheet', { query: { limit: 1 } });
  const second = await vendor.call('GET /vendor/count-sheet', {
    query: { cursor: first.nextCursor },
  });
  expect([first, second].map((page) => page.items.map((item) => item.name))).toEqual([
    ['100% juice'],
    ['Crème brûlée'],
  ]);
});
