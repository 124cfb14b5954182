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
    if (this.ids.has(product.id)) return;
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

const keys = (texts: (string | null | undefined)[], keyOf: (text: string) => string): string[] => [
  ...new Set(texts.flatMap((text) => (text ? [keyOf(text)] : []))),
];

/** Looks up each key by its index, so the time follows the file and not the size of the store. */
export async function loadKnownProducts(
  db: Db,
  vendorId: string,
  identities: Identity[],
): Promise<KnownProducts> {
  const known = new KnownProducts();

  async function load(column: string, wanted: string[]): Promise<void> {
    for await (const piece of inPieces(wanted)) {
      const { rows } = await sql<KnownProduct>`
        select p.* from unnest(${piece}::${sql.raw(column === 'id' ? 'uuid' : 'text')}[])
          as wanted (key), lateral (
          select id, name, sku, barcode, price, compare_at, cost, on_hand, low_stock_threshold,
            category_id, active, archived, description, tags
          from products where vendor_id = ${vendorId} and ${sql.raw(column)} = wanted.key offset 0
        ) p`.execute(db);
      rows.forEach((product) => known.add(product));
    }
  }

  const values = identities.map((identity) => identity.values);
  await load(
    'id',
    keys(
      identities.map(({ id }) => id),
      String,
    ),
  );
  const skus = values.map(({ sku }) => sku).filter((sku) => !known.bySku(sku));
  await load('sku_key', keys(skus, skuKey));
  const barcodes = values.map(({ barcode }) => barcode).filter((code) => !known.byBarcode(code));
  await load('barcode_key', keys(barcodes, barcodeKey));
  const unmatched = identities.filter(
    ({ id, values: { sku, barcode } }) =>
      !known.byId(id) && !known.bySku(sku) && !known.byBarcode(barcode),
  );
  await load(
    'name_key',
    keys(
      unmatched.map(({ values: { name } }) => name),
      nameKey,
    ),
  );
  return known;
}
