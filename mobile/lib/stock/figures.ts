import type { VendorProduct } from '@marketplace/contract';
import { forSale, shortBy, type StockLevel } from '@marketplace/contract/stock-rules';

import { figureText } from '../text';

export type Figures = Pick<VendorProduct, 'onHand' | 'committed' | 'stock'>;

export function figuresOf(onHand: number, committed: number): Figures {
  return { onHand, committed, stock: forSale(onHand, committed) };
}

/** The most pressing level that a product is at, or null when it needs no attention. */
export function levelOf(product: VendorProduct): StockLevel | null {
  if (shortBy(product.onHand, product.committed) > 0) return 'short';
  if (!product.active || product.archived) return null;
  if (product.stock === 0) return 'out';
  return product.stock <= product.lowStockThreshold ? 'low' : null;
}

/** A change always shows its direction: "+3", "−3" or "0". */
export function changeText(change: number, write = figureText): string {
  const sign = change > 0 ? '+' : change < 0 ? '−' : '';
  return sign + write(Math.abs(change));
}
