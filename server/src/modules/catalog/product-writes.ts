import {
  barcodeKey,
  fold,
  type NewProduct,
  type ProductChanges,
  skuKey,
} from '@marketplace/contract';
import { type QueryResult, type RawBuilder, sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { invalidField, notFound, Refusal, violates } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { searchVector } from './search-words';

/** The database accepts `onHand` only inside the stock module's `importBatch`. */
type Imported = { onHand?: number };
export type ProductToAdd = Omit<NewProduct, 'stock'> & Imported;
export type ProductToChange = ProductChanges & Imported & { id: string };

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
  onHand: 0,
};

const LONGEST_KEY = 200;

const columns = sql`category_id, name, description, price, compare_at, low_stock_threshold, photos,
  tags, active, archived, sku, barcode, cost, name_key, sku_key, barcode_key, words, on_hand`;

function withChanges<Base extends object>(base: Base, changes: Record<string, unknown>): Base {
  const merged = { ...base } as Record<string, unknown>;
  for (const field in changes) {
    if (changes[field] !== undefined) merged[field] = changes[field];
  }
  return merged as Base;
}

export function nameKey(name: string): string {
  const key = fold(name);
  return key.length > LONGEST_KEY ? [...key].slice(0, LONGEST_KEY).join('') : key;
}

/** Only the columns that these fields decide: JSON leaves out what is undefined. */
function toRow(product: ProductToChange): object {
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
    on_hand: product.onHand,
    category_id: product.categoryId,
    compare_at: product.compareAt,
    low_stock_threshold: product.lowStockThreshold,
    name_key: name && nameKey(name),
    sku_key: sku && skuKey(sku),
    barcode_key: barcode && barcodeKey(barcode),
    words: name && tags && searchVector(name, tags),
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

function save(work: Work, statement: RawBuilder<unknown>): Promise<QueryResult<unknown>> {
  return statement.execute(work.db).catch((error: unknown) => Promise.reject(explain(error)));
}

/** Returns their ids in the same order. */
export async function insertProducts(
  work: Work,
  vendorId: string,
  products: ProductToAdd[],
): Promise<string[]> {
  const full = products.map((product) => withChanges({ ...DEFAULTS, id: newId() }, product));
  await save(
    work,
    sql`
      insert into products (id, vendor_id, ${columns}, stock_changed_at)
      select id, ${vendorId}, ${columns}, case when on_hand > 0 then clock_timestamp() end
      from jsonb_populate_recordset(null::products, ${JSON.stringify(full.map(toRow))})`,
  );
  return full.map((product) => product.id);
}

/** Search words come from the name and the tags together, so a change of one needs the other. */
async function withNameAndTags(work: Work, changes: ProductToChange[]): Promise<ProductToChange[]> {
  const ids = changes.flatMap(({ id, name, tags }) => (!name === !tags ? [] : [id]));
  if (ids.length === 0) return changes;
  const { rows } = await sql<ProductToChange>`
    select id, name, tags from products where id = any(${ids}::uuid[])
    order by id for no key update`.execute(work.db);
  const current = new Map(rows.map((product) => [product.id, product]));
  return changes.map((change) => withChanges(current.get(change.id) ?? change, change));
}

/** Changes only the fields given. A caller with several products has locked them first. */
export async function updateProducts(
  work: Work,
  vendorId: string,
  changes: ProductToChange[],
): Promise<void> {
  const full = await withNameAndTags(work, changes);
  const byId = JSON.stringify(Object.fromEntries(full.map((change) => [change.id, toRow(change)])));
  // "is true" keeps the planner off the store's indexes, which would read all of its products.
  const { numAffectedRows } = await save(
    work,
    sql`
      update products set (${columns}, stock_changed_at, updated_at) = (
        select ${columns}, greatest(stock_changed_at,
          case when on_hand <> products.on_hand then clock_timestamp() end), now()
        from jsonb_populate_record(products, ${byId}::jsonb -> products.id::text))
      where id = any(${full.map(({ id }) => id)}::uuid[]) and (vendor_id = ${vendorId}) is true`,
  );
  if (Number(numAffectedRows) !== changes.length) throw notFound('product');
}
