import { barcodeKey, type ImportValues, skuKey } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { nameKey } from '../catalog';
import { inPieces } from './pieces';

export type KnownProduct = Required<ImportValues> & { id: string };

export interface Identity {
  id?: string;
  values: Pick<ImportValues, 'name' | 'sku' | 'barcode'>;
}

/** The store's products that a file's rows could mean. */
export class KnownProducts {
  private readonly ids = new Map<string, KnownProduct>();
  private readonly skus = new Map<string, KnownProduct>();
  private readonly barcodes = new Map<string, KnownProduct>();
  private readonly names = new Map<string, KnownProduct[]>();

  add(product: KnownProduct): void {
    this.ids.set(product.id, product);
    if (product.sku) this.skus.set(skuKey(product.sku), product);
    if (product.barcode) this.barcodes.set(barcodeKey(product.barcode), product);
    if (product.archived) return;
    const key = nameKey(product.name);
    const namesakes = this.names.get(key) ?? [];
    namesakes.push(product);
    this.names.set(key, namesakes);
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
    return (name && this.names.get(nameKey(name))) || [];
  }
}

/**
 * Reads the store's keys once, then only the products that they point to. A lookup for each row
 * would depend on the planner, whose figures are out of date just after a large import.
 */
export async function loadKnownProducts(
  db: Db,
  vendorId: string,
  identities: Identity[],
): Promise<KnownProducts> {
  const known = new KnownProducts();
  if (identities.length === 0) return known;
  const { rows: store } = await sql<{ keys: [id: string, ...others: (string | null)[]] }>`
    select json_build_array(id, sku_key, barcode_key, name_key) as keys
    from products where vendor_id = ${vendorId}`.execute(db);
  if (store.length === 0) return known;

  const wanted = new Set<string | null>();
  for await (const piece of inPieces(identities)) {
    for (const { id, values } of piece) {
      if (id) wanted.add(id);
      if (values.sku) wanted.add(skuKey(values.sku));
      if (values.barcode) wanted.add(barcodeKey(values.barcode));
      if (values.name) wanted.add(nameKey(values.name));
    }
  }
  const ids = store.flatMap(({ keys }) => (keys.some((key) => wanted.has(key)) ? [keys[0]] : []));
  for await (const piece of inPieces(ids)) {
    const { rows } = await sql<KnownProduct>`
      select id, name, sku, barcode, price, compare_at, cost, on_hand, low_stock_threshold,
        category_id, active, archived, description, tags
      from products where id = any(${piece}::uuid[])`.execute(db);
    rows.forEach((product) => known.add(product));
  }
  return known;
}
