import type { VendorProduct } from '@marketplace/contract';

import { figuresOf } from '@/lib/stock/figures';

import { product } from './products';

export const ownProduct = (id: string, onHand = 10, committed = 0): VendorProduct => ({
  ...product(id),
  ...figuresOf(onHand, committed),
  lowStockThreshold: 5,
  active: true,
  archived: false,
  sku: null,
  barcode: null,
  cost: null,
});
