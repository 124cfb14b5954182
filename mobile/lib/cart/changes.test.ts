import { cartOf, product, quantities } from '@/testing/products';

import { problemTexts, refill } from './changes';

const format = (minor) => `$${(minor / 100).toFixed(2)}`;
const item = (id, qty) => ({ productId: id, name: id, price: 500, qty, photo: null });

test("order again uses today's prices and stock, and says what changed", () => {
  const closed = { storeName: 'Chemist', storeOpen: false, price: 100 };
  const { lines, changes } = refill(
    [],
    ['same', 'dearer', 'short', 'none', 'gone', 'soap', 'balm'].map((id) => item(id, 3)),
    [
      product('same'),
      product('dearer', { price: 650 }),
      product('short', { stock: 2 }),
      product('none', { stock: 0 }),
      product('soap', closed),
      product('balm', closed),
    ],
    format,
  );
  expect(quantities(lines)).toEqual({ same: 3, dearer: 3, short: 2 });
  expect(lines[1].priceSnapshot).toBe(650);
  expect(changes).toEqual([
    'dearer was $5.00 and is now $6.50',
    'short now has only 2 left',
    'none is out of stock',
    'gone is no longer for sale',
    'Chemist is closed right now',
  ]);
});

test('order again keeps what is in the cart, and does not double on a second tap', () => {
  const again = (lines) => refill(lines, [item('bread', 2)], [product('bread')], format).lines;
  expect(quantities(again(again(cartOf([product('cake'), 1]))))).toEqual({ cake: 1, bread: 2 });
});

test("a changed price shows old and new; other problems keep the server's words", () => {
  const lines = cartOf([product('bread'), 2]);
  const dearer = { code: 'price_changed', productId: 'bread', price: 600, message: 'Changed' };
  const short = { code: 'out_of_stock', productId: 'bread', available: 1, message: 'Only 1' };
  expect(problemTexts([dearer, short, short], lines, format)).toEqual([
    'bread was $5.00 and is now $6.00',
    'Only 1',
  ]);
});
