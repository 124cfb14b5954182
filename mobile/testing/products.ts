import type { Product } from '@marketplace/contract';

import { type CartLine, withProduct } from '@/lib/cart/lines';

export const product = (id: string, changes: Partial<Product> = {}): Product => ({
  id,
  vendorId: 'bakery',
  storeName: 'Bakery',
  storeOpen: true,
  categoryId: 'bakery',
  name: id,
  description: '',
  price: 500,
  compareAt: null,
  stock: 10,
  photos: [],
  tags: [],
  updatedAt: '2027-01-01T00:00:00Z',
  ...changes,
});

export const cartOf = (...entries: [Product, number][]): CartLine[] =>
  entries.reduce<CartLine[]>((lines, [item, qty]) => withProduct(lines, item, qty).lines, []);

export const quantities = (lines: CartLine[]): Record<string, number> =>
  Object.fromEntries(lines.map((line) => [line.productId, line.qty]));
