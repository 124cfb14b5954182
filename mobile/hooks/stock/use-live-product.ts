import type { VendorProduct } from '@marketplace/contract';
import { useShallow } from 'zustand/react/shallow';

import { figuresWithTaps, useQuickMoves } from '@/stores/quick-moves';

/** The product as the vendor should see it: with their own taps, saved yet or not. */
export function useLiveProduct(product: VendorProduct): VendorProduct {
  const figures = useQuickMoves(useShallow((state) => figuresWithTaps(state, product)));
  return { ...product, ...figures };
}
