import { barcodeKey, type ImportValues, skuKey } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database';
import { nameKey } from '../catalog';
import type { Identity } from './identity';
import { inPieces } from './pieces';

/** Enough to tell which product a row means. A whole file's worth is in memory at once. */
export type KnownProduct = Pick<ProductDetails, 'id' | 'name' | 'sku' | 'barcode' | 'archived'>;
export type ProductDetails = Required<ImportValues> & { id: string };

/** The store's products that a file's rows could mean. */
export class KnownProducts {
  private readonly ids = new Map<string, KnownProduct>();
  private readonly skus = new Map<string, KnownProduct>();
  private readonly barcodes = new Map<string, KnownProduct>();
  private readonly names = new Map<string, KnownProduct[]>();

  add(product: KnownProduct, foldedName: string): void {
    this.ids.set(product.id, product);
    if (product.sku) this.skus.set(skuKey(product.sku), product);
    if (product.barcode) this.barcodes.set(barcodeKey(product.barcode), product);
    if (product.archived) return;
    const namesakes = this.names.get(foldedName);
    if (namesakes) namesakes.push(product);
    else this.names.set(foldedName, [product]);
  }

  byId(id?: string): KnownProduct | undefined {
    return id ? this.ids.get(id) : undefined;
  }

  bySku(sku?: string | null): KnownProduct | undefined {
    return sku ? this.skus.get(skuKey(sku)) : undefined;
  }

  byBarcode(barcode?: string | null): KnownProduct | undefined {
    return barcode ? this.barcodes.get(barcodeKey(barcode)) : undefined;
  }

  /** Whatever the case and accents. Archived products are left out. */
  namedLike(name?: string): KnownProduct[] {
    return (name && this.names.size > 0 && this.names.get(nameKey(name))) || [];
  }
}

/** As one value: the embedded database hands over rows many times more slowly than JSON. */
async function rowsAsJson<Row>(db: Db, query: RawBuilder<unknown>): Promise<Row[]> {
  const { rows } = await sql<{ found: Row[] | null }>`
    select json_agg(found) as found from (${query}) found`.execute(db);
  return rows[0]?.found ?? [];
}

/**
 * Passes over the store's products once. A lookup for each row would depend on the planner, whose
 * figures are out of date just after a large import.
 */
export async function loadKnownProducts(
  db: Db,
  vendorId: string,
  identities: Identity[],
): Promise<KnownProducts> {
  const among = (keyOf: (identity: Identity) => string | null | undefined): RawBuilder<unknown> =>
    sql`(select json_array_elements_text(${JSON.stringify(identities.map(keyOf).filter(Boolean))}))`;
  const products = await rowsAsJson<KnownProduct & { key: string }>(
    db,
    sql`
      select id, name, sku, barcode, archived, name_key as key from products
      where vendor_id = ${vendorId} and (
        id::text in ${among(({ id }) => id)}
        or sku_key in ${among(({ sku }) => sku && skuKey(sku))}
        or barcode_key in ${among(({ barcode }) => barcode && barcodeKey(barcode))}
        or name_key in ${among(({ name }) => name && nameKey(name))})`,
  );
  const known = new KnownProducts();
  for await (const piece of inPieces(products)) {
    for (const product of piece) known.add(product, product.key);
  }
  return known;
}

export async function loadDetails(db: Db, ids: string[]): Promise<Map<string, ProductDetails>> {
  if (ids.length === 0) return new Map();
  const products = await rowsAsJson<ProductDetails>(
    db,
    sql`
      select id, name, sku, barcode, price, compare_at as "compareAt", cost, on_hand as "onHand",
        low_stock_threshold as "lowStockThreshold", category_id as "categoryId", active, archived,
        description, tags
      from products where id = any(${ids}::uuid[])`,
  );
  return new Map(products.map((product) => [product.id, product]));
}
