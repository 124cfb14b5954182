import { barcodeKey, skuKey } from '@marketplace/contract';
import type { Identity } from './identity';
import type { KnownProduct, KnownProducts } from './known-products';

/** A row is one of the store's products, a new one (neither field), or cannot be told. */
export interface Match {
  product?: KnownProduct;
  reason?: string;
}

/** The same letters, however a program composed the accents and ended the lines. */
export const textKey = (text: string): string => text.normalize().replace(/\r\n?/g, '\n');

/** Decides which product each row of one file means, and lets no two rows mean the same. */
export class Matcher {
  /** The row that took a product, SKU or barcode. */
  private readonly takers = new Map<string, Identity>();
  /** The first row that took each name, and the first that took it with no SKU. */
  private readonly nameTakers = new Map<string, { first: Identity; withoutSku?: Identity }>();
  /** Products that some row names by id, SKU or barcode. A name alone does not win those. */
  private readonly coded = new Map<KnownProduct, Identity>();

  constructor(
    private readonly known: KnownProducts,
    rows: Identity[],
  ) {
    for (const row of rows) {
      const product = known.byId(row.id) ?? known.bySku(row.sku);
      if (product && !this.coded.has(product)) this.coded.set(product, row);
    }
  }

  match(row: Identity): Match {
    const { known } = this;
    const { name, sku, barcode } = row;
    const [bySku, byBarcode] = [known.bySku(sku), known.byBarcode(barcode)];
    const product = known.byId(row.id) ?? bySku ?? byBarcode;
    if (!product && !name && !sku && !barcode) return { reason: 'It has no name, SKU or barcode' };
    if (bySku && bySku !== product) return { reason: `Its SKU belongs to ${bySku.name}` };
    if (byBarcode && byBarcode !== product) {
      return { reason: `Its barcode belongs to ${byBarcode.name}` };
    }
    const match = product ? { product } : this.matchByName(row);
    if (match.reason) return match;
    const reason = this.repetition(row, match.product);
    return reason ? { reason } : match;
  }

  /** Call for a row that is not skipped, before matching the next. */
  take(row: Identity, product?: KnownProduct): void {
    for (const [key] of this.keysOf(row, product)) this.takers.set(key, row);
    if (!row.name) return;
    const takers = this.nameTakers.get(textKey(row.name)) ?? { first: row };
    if (!row.sku) takers.withoutSku ??= row;
    this.nameTakers.set(textKey(row.name), takers);
  }

  private matchByName({ name = '', sku }: Identity): Match {
    const skuDiffers = (product: KnownProduct): boolean =>
      Boolean(sku && (product.sku ?? this.ownerOf(product)?.sku));
    const [product, twin] = this.known
      .namedLike(name)
      .filter((found) => textKey(found.name) === textKey(name) && !skuDiffers(found));
    return twin ? { reason: 'Several products have this name. Add its SKU' } : { product };
  }

  private ownerOf(product: KnownProduct): Identity | undefined {
    return this.coded.get(product) ?? this.takers.get(`id ${product.id}`);
  }

  private repetition(row: Identity, product?: KnownProduct): string | undefined {
    const owner = product && this.coded.get(product);
    if (owner && owner.row > row.row) return `The same product is in row ${owner.row}`;
    for (const [key, what] of this.keysOf(row, product)) {
      const taker = this.takers.get(key);
      if (taker) return `The same ${what} is in row ${taker.row}`;
    }
    if (product) return undefined;
    const takers = this.nameTakers.get(textKey(row.name ?? ''));
    const namesake = row.sku ? takers?.withoutSku : takers?.first;
    return namesake && `The same name is in row ${namesake.row}. Give each its own SKU`;
  }

  private keysOf({ sku, barcode }: Identity, product?: KnownProduct): [string, string][] {
    const keys: [key: string, what: string][] = [];
    if (sku) keys.push([`sku ${skuKey(sku)}`, 'SKU']);
    if (barcode) keys.push([`barcode ${barcodeKey(barcode)}`, 'barcode']);
    if (product) keys.push([`id ${product.id}`, 'product']);
    return keys;
  }
}
