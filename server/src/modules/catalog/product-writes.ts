import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  barcodeKey,
  fold,
  type NewProduct,
  type ProductChanges,
  skuKey,
  type VendorProduct,
} from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { invalidField, notFound, Refusal, violates } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { ownColumns } from './own-products';
import { searchVector } from './search-words';

type Details = Required<ProductChanges> & { id: string };

const DEFAULTS = {
  description: '',
  compareAt: null,
  lowStockThreshold: 5,
  photos: [],
  tags: [],
  active: true,
  archived: false,
  sku: null,
  barcode: null,
  cost: null,
};

/** The embedded database blocks the server while a statement runs, so large saves go in pieces. */
const ROWS_AT_ONCE = 1000;

const COLUMNS = `category_id, name, description, price, compare_at, low_stock_threshold, photos,
  tags, active, archived, sku, barcode, cost, name_key, sku_key, barcode_key, words`;
const columns = sql.raw(COLUMNS);
const lineColumns = sql.raw(COLUMNS.replace(/\w+/g, 'line.$&'));

function withChanges<Base extends object>(base: Base, changes: object): Base {
  const merged = { ...base } as Record<string, unknown>;
  for (const [field, value] of Object.entries(changes)) {
    if (value !== undefined) merged[field] = value;
  }
  return merged as Base;
}

export function nameKey(name: string): string {
  return [...fold(name)].slice(0, 200).join('');
}

function toRow(product: Details): object {
  const { id, name, description, price, photos, tags, active, archived, sku, barcode } = product;
  return {
    id,
    name,
    description,
    price,
    photos,
    tags,
    active,
    archived,
    sku,
    barcode,
    cost: product.cost,
    category_id: product.categoryId,
    compare_at: product.compareAt,
    low_stock_threshold: product.lowStockThreshold,
    name_key: nameKey(name),
    sku_key: sku && skuKey(sku),
    barcode_key: barcode && barcodeKey(barcode),
    words: searchVector(name, tags),
  };
}

function explain(error: unknown): unknown {
  if (violates(error, 'products_category_id_fkey')) {
    return invalidField('categoryId', 'Choose a category from the list');
  }
  if (violates(error, 'products_sku')) return codeTaken('sku', 'Another product');
  if (violates(error, 'products_barcode')) return codeTaken('barcode', 'Another product');
  return error;
}

export function codeTaken(field: 'sku' | 'barcode', holder: string, productId?: string): Refusal {
  const message = `${holder} already has this ${field === 'sku' ? 'SKU' : 'barcode'}`;
  return new Refusal('taken', message, { productId, fields: { [field]: message } });
}

async function save(
  work: Work,
  vendorId: string,
  products: Details[],
  statement: (lines: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<void> {
  async function pieceFrom(start: number): Promise<string> {
    await nextTurn();
    return JSON.stringify(products.slice(start, start + ROWS_AT_ONCE).map(toRow));
  }
  // The next piece is made ready while the database writes this one.
  let json = await pieceFrom(0);
  for (let start = 0; start < products.length; start += ROWS_AT_ONCE) {
    [json] = await Promise.all([
      pieceFrom(start + ROWS_AT_ONCE),
      statement(sql`jsonb_populate_recordset(null::products, ${json}) line`).execute(work.db),
    ]).catch((error: unknown) => Promise.reject(explain(error)));
  }
  work.emit({ type: 'changed', userId: vendorId, topics: ['stock'] });
}

/** Adds products with no stock, and returns their ids in the same order. */
export async function insertProducts(
  work: Work,
  vendorId: string,
  products: Omit<NewProduct, 'stock'>[],
): Promise<string[]> {
  const full = products.map(({ name, categoryId, price, ...optional }) =>
    withChanges<Details>({ ...DEFAULTS, id: newId(), name, categoryId, price }, optional),
  );
  await save(
    work,
    vendorId,
    full,
    (lines) => sql`
      insert into products (id, vendor_id, ${columns})
      select id, ${vendorId}, ${columns} from ${lines}`,
  );
  return full.map((product) => product.id);
}

/** Changes only the fields given, and never stock. */
export async function updateProducts(
  work: Work,
  vendorId: string,
  changes: (ProductChanges & { id: string })[],
): Promise<void> {
  const { rows } = await sql<VendorProduct>`
    select ${ownColumns} from products
    where vendor_id = ${vendorId} and id = any(${changes.map((change) => change.id)}::uuid[])
    order by id for no key update`.execute(work.db);
  const current = new Map(rows.map((product) => [product.id, product]));
  const full = changes.map((change) => {
    const product = current.get(change.id);
    if (!product) throw notFound('product');
    return withChanges(product, change);
  });
  await save(
    work,
    vendorId,
    full,
    (lines) => sql`
      update products set (${columns}, updated_at) = (${lineColumns}, now())
      from ${lines} where products.id = line.id`,
  );
}
