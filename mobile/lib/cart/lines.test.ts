import { cartOf, product, quantities } from '@/testing/products';

import {
  groupByStore,
  mended,
  totalsOf,
  withAvailability,
  withLineBack,
  withoutOrdered,
  withProduct,
  withQty,
} from './lines';

const bread = product('bread');
const cake = product('cake', { price: 1200 });
const soap = product('soap', { vendorId: 'chemist', storeName: 'Chemist', price: 350 });
const fullCart = cartOf(...Array.from({ length: 50 }, (_, n) => [product(`p${n}`), 1]));

describe('limits', () => {
  test.each([
    ['the stock', { stock: 3 }, 5, 3, 'stock'],
    ['99', { stock: 500 }, 100, 99, 'lineLimit'],
    ['all of the stock', { stock: 3 }, 3, 3, undefined],
    ['none when sold out', { stock: 0 }, 1, undefined, 'soldOut'],
    ['none from a closed store', { storeOpen: false }, 1, undefined, 'closed'],
  ])('a line holds at most %s', (_, changes, asked, held, refusal) => {
    const result = withProduct([], product('bread', changes), asked);
    expect([quantities(result.lines).bread, result.refusal]).toEqual([held, refusal]);
  });

  test('a cart of 50 lines refuses another product, and still takes more of its own', () => {
    expect(withProduct(fullCart, bread, 1)).toEqual({ lines: fullCart, refusal: 'cartFull' });
    expect(quantities(withProduct(fullCart, product('p7'), 2).lines).p7).toBe(2);
  });

  test('a quantity stops at the stock, and zero removes the line', () => {
    const lines = cartOf([bread, 1], [cake, 1]);
    expect(quantities(withQty(lines, 'bread', 11))).toEqual({ bread: 10, cake: 1 });
    expect(quantities(withQty(lines, 'bread', 0))).toEqual({ cake: 1 });
  });
});

test('adding again keeps one line, in its place, at the price just seen', () => {
  const { lines } = withProduct(cartOf([bread, 1], [cake, 1]), { ...bread, price: 550 }, 2);
  expect(lines).toMatchObject([{ productId: 'bread', qty: 2, priceSnapshot: 550 }, { qty: 1 }]);
});

test('each store has its own subtotal and its own delivery fee', () => {
  const lines = cartOf([bread, 2], [soap, 1], [cake, 1]);
  expect(groupByStore(lines)).toMatchObject([
    { storeName: 'Bakery', subtotal: 2200 },
    { storeName: 'Chemist', subtotal: 350 },
  ]);
  expect(totalsOf(lines, 300)).toEqual({ stores: 2, subtotal: 2550, fees: 600, total: 3150 });
});

test('undo puts a line back in its place, but never twice or past the limit', () => {
  const [first, second, third] = cartOf([bread, 2], [soap, 1], [cake, 1]);
  expect(withLineBack([first, third], second, 1)).toEqual([first, second, third]);
  expect(withLineBack([second], second, 0)).toEqual([second]);
  expect(withLineBack(fullCart, second, 0)).toHaveLength(50);
});

test('news of stock marks lines without changing what the customer chose', () => {
  const lines = withAvailability(cartOf([bread, 2], [cake, 1], [soap, 1]), [
    { ...bread, stock: 1, price: 900 },
    { ...cake, storeOpen: false },
  ]);
  expect(lines).toMatchObject([
    { qty: 2, stock: 1, priceSnapshot: 500, onSale: true },
    { onSale: false },
    { onSale: false },
  ]);
});

test('a refusal mends every line that it names', () => {
  const lines = mended(cartOf([bread, 2], [cake, 1], [soap, 1], [product('jam'), 4]), [
    { code: 'out_of_stock', productId: 'bread', available: 1 },
    { code: 'price_changed', productId: 'bread', oldPrice: 500, price: 600 },
    { code: 'out_of_stock', productId: 'cake', available: 0 },
    { code: 'unavailable', productId: 'soap' },
  ]);
  expect(lines).toMatchObject([
    { productId: 'bread', qty: 1, stock: 1, priceSnapshot: 600 },
    { productId: 'jam', qty: 4 },
  ]);
});

test('an order takes out only what it held', () => {
  const now = cartOf([bread, 3], [cake, 1], [soap, 1]);
  expect(quantities(withoutOrdered(now, cartOf([bread, 2], [cake, 2])))).toEqual({
    bread: 1,
    soap: 1,
  });
});
