import type { ImportValues } from '@marketplace/contract';

/** What tells which product a row means. */
export interface Identity extends Pick<ImportValues, 'name' | 'sku' | 'barcode'> {
  row: number;
  id?: string;
}

export function identityOf(entry: { row: number; id?: string; values: ImportValues }): Identity {
  const { name, sku, barcode } = entry.values;
  return { row: entry.row, id: entry.id, name, sku, barcode };
}
