import type { SheetProduct } from '@/lib/stock/count-sheet';

import { createUserStore } from './user-store';

interface CountSheet {
  /** What is being counted, in words. */
  scope: string;
  /** Only the lines that an applied count sent back. */
  recount: boolean;
  /** Empty while no count is under way. */
  products: SheetProduct[];
}

export const NO_SHEET: CountSheet = { scope: '', recount: false, products: [] };

/** Apart from the figures, so that typing one does not write the whole sheet again. */
export const useCountSheet = createUserStore({ name: 'count-sheet', version: 1 }, () => NO_SHEET);

/** For a product that is scanned but was not on the sheet. */
export function addToSheet(product: SheetProduct): void {
  const { products } = useCountSheet.getState();
  if (products.some(([id]) => id === product[0])) return;
  useCountSheet.setState({ products: [product, ...products] });
}
