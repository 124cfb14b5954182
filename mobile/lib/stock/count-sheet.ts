import type { CountSheetLine } from '@marketplace/contract';
import { barcodeKey, fold, skuKey } from '@marketplace/contract/matching';

import { ApiError, request } from '../api';
import { t } from '../text';

/** A product on the phone. Without field names, about 17,000 fit in one storage entry. */
export type SheetProduct = [id: string, name: string, sku: string | null, barcode: string | null];

/** Android cannot read back an entry past 2 MB. */
const MAX_SHEET_BYTES = 1_800_000;

export const toSheetProduct = ({ id, name, sku, barcode }: CountSheetLine): SheetProduct => [
  id,
  name,
  sku,
  barcode,
];

export async function downloadSheet(categoryId: string | undefined): Promise<SheetProduct[]> {
  const products: SheetProduct[] = [];
  let bytes = 0;
  let cursor: string | undefined;
  do {
    const page = await request('GET /vendor/count-sheet', { query: { categoryId, cursor } });
    const more = page.items.map(toSheetProduct);
    bytes += new TextEncoder().encode(JSON.stringify(more)).length;
    if (bytes > MAX_SHEET_BYTES) throw new ApiError('too_large', t('stock.count.tooLarge'));
    products.push(...more);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  if (products.length === 0) throw new ApiError('not_found', t('stock.count.nothingToCount'));
  return products;
}

export interface SheetIndex {
  byCode: (code: string) => SheetProduct | undefined;
  /** Products whose name or codes hold every word. */
  search: (typed: string) => SheetProduct[];
}

export function indexSheet(products: SheetProduct[]): SheetIndex {
  const barcodes = new Map<string, SheetProduct>();
  const skus = new Map<string, SheetProduct>();
  for (const product of products) {
    const [, , sku, barcode] = product;
    if (sku) skus.set(skuKey(sku), product);
    if (barcode) barcodes.set(barcodeKey(barcode), product);
  }
  let texts: string[] | undefined;
  return {
    byCode: (code) => barcodes.get(barcodeKey(code)) ?? skus.get(skuKey(code)),
    search: (typed) => {
      const folded = (texts ??= products.map((product) => fold(product.slice(1).join(' '))));
      const words = fold(typed).split(/\s+/);
      return products.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
    },
  };
}
