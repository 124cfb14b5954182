import {
  barcodeKey,
  type CountSheetLine,
  fields,
  fold,
  type Page,
  type PageQuery,
  skuKey,
  type VendorProduct,
  type VendorProductQuery,
} from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { cursorText, pageLimit, readCursor, toPage } from '../../platform/paging';
import { atLevel } from '../stock';

export const ownColumns = sql`
  id, vendor_id, category_id, name, description, price, compare_at, stock, photos, tags, updated_at,
  on_hand, committed, low_stock_threshold, active, archived, sku, barcode, cost`;

const productKey = z.tuple([cursorText, fields.id]);

export async function findOwnProduct(db: Db, vendorId: string, id: string): Promise<VendorProduct> {
  const { rows } = await sql<VendorProduct>`
    select ${ownColumns} from products where id = ${id} and vendor_id = ${vendorId}`.execute(db);
  if (!rows[0]) throw notFound('product');
  return rows[0];
}

function containing(typed: string): RawBuilder<unknown> {
  return sql`and (
    name_key like all (${fold(typed).split(/\s+/).map(anywhere)}::text[])
    or sku_key like ${anywhere(skuKey(typed))} or barcode_key = ${barcodeKey(typed)}
    or lower(barcode collate "C") like ${anywhere(skuKey(typed))})`;
}

const anywhere = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

async function pageByName<Row extends { id: string }>(
  db: Db,
  vendorId: string,
  columns: RawBuilder<unknown>,
  query: VendorProductQuery,
): Promise<Page<Row>> {
  const { q, code, categoryId, active, level, limit } = query;
  const archived = query.archived ?? (code ? undefined : false);
  const after = readCursor(query.cursor, productKey);
  const { rows } = await sql<Row & { nameKey: string }>`
    select ${columns}, name_key from products
    where vendor_id = ${vendorId}
      ${when(archived, sql`and archived = ${sql.lit(archived === true)}`)}
      ${when(active, sql`and active = ${sql.lit(active === true)}`)}
      ${when(categoryId, sql`and category_id = ${categoryId}`)}
      ${level ? sql`and ${atLevel[level]}` : sql``}
      ${q ? containing(q) : sql``}
      ${code ? sql`and (sku_key = ${skuKey(code)} or barcode_key = ${barcodeKey(code)})` : sql``}
      ${when(after, sql`and (name_key, id) > (${after?.[0]}, ${after?.[1]})`)}
    order by name_key, id ${pageLimit(limit)}`.execute(db);
  return toPage(rows, limit, (row) => [row.nameKey, row.id]);
}

export function listOwnProducts(
  db: Db,
  vendorId: string,
  query: VendorProductQuery,
): Promise<Page<VendorProduct>> {
  return pageByName(db, vendorId, ownColumns, query);
}

export function listCountSheet(
  db: Db,
  vendorId: string,
  query: PageQuery & { categoryId?: string },
): Promise<Page<CountSheetLine>> {
  return pageByName(db, vendorId, sql`id, name, sku, barcode`, query);
}
