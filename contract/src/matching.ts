// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Text as searches compare it: no case, no accents. */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => PLAIN[letter] ?? letter);
}

export function skuKey(sku: string): string {
  return sku.trim().toLowerCase();
}

/** Scanners add a zero to a 12-digit code, so numeric barcodes match whatever their zeros. */
export function barcodeKey(barcode: string): string {
  return skuKey(barcode).replace(/^0+(?=\d+$)/, '');
}
