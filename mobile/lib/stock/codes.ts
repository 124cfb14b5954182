import type { CountSheetLine } from '@marketplace/contract';

/** Tells what a keyboard scanner types from the words of a name. */
export function looksLikeCode(typed: string): boolean {
  return /\d/.test(typed) && !/\s/.test(typed);
}

/** The code to print under a product's name. */
export function codeOf({ sku, barcode }: Pick<CountSheetLine, 'sku' | 'barcode'>): string | null {
  return sku ?? barcode;
}
