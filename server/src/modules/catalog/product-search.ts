import type { Page, Product, ProductQuery } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { searchQuery } from './search-words';

type Row = Product & { seq: number };

const productKey = z.int();

/** How many of the newest products a search tries before it turns to the word index. */
const FIRST_TRY = 2000;
const SECOND_TRY = 16_000;

const onSale = sql`products where active and not archived`;
const columns = sql`
  p.id, p.seq, vendor_id, category_id, name, description, p.price, compare_at, stock, photos, tags,
  updated_at, store.*`;
const approvedStore = sql`lateral (
  select store_name, is_open as store_open from vendors
  where id = p.vendor_id and status = 'approved' limit 1
) store`;

export async function findProduct(db: Db, id: string): Promise<Product> {
  const { rows } = await sql<Row>`
    select ${columns} from products p, ${approvedStore}
    where p.id = ${id} and active and not archived`.execute(db);
  if (!rows[0]) throw notFound('product');
  return rows[0];
}

export async function searchProducts(db: Db, query: ProductQuery): Promise<Page<Product>> {
  const { q, ids, categoryId, storeId, minPrice, maxPrice, limit } = query;
  const words = q ? searchQuery(q) : undefined;
  if (words === '') return { items: [], nextCursor: null };
  const before = readCursor(query.cursor, productKey);

  // Indexes hold these in newest-first order.
  const shelf = sql`${onSale}
    ${when(storeId, sql`and vendor_id = ${storeId}`)}
    ${when(categoryId, sql`and category_id = ${categoryId}`)}
    ${when(before, sql`and seq < ${before}`)}`;
  const matches = sql`true
    ${when(words, sql`and words @@ ${words}::tsquery`)}
    ${when(ids, sql`and id = any(${ids}::uuid[])`)}
    ${when(minPrice, sql`and price >= ${minPrice}::bigint`)}
    ${when(maxPrice, sql`and price <= ${maxPrice}::bigint`)}`;

  async function pageFrom(candidates: RawBuilder<unknown>): Promise<Page<Product>> {
    const { rows } = await sql<Row>`
      select ${columns} from (${candidates}) found,
        lateral (select * from products where id = found.id limit 1) p, ${approvedStore}
      order by found.seq desc ${pageLimit(limit)}`.execute(db);
    return toPage(rows, limit, (row) => row.seq);
  }

  const newest = sql`
    select id, seq, words, price from ${shelf}
    ${(storeId ?? categoryId) ? sql`` : sql`and seq > 0 /* products_newest */`}`;
  if ((words ?? ids ?? minPrice ?? maxPrice) === undefined) return pageFrom(newest);

  // A common word fills its page among the newest products, and a rare one has few entries in the
  // index. The planner cannot tell which it was given, and either mistake reads the whole table.
  for (const tried of ids ? [] : [FIRST_TRY, SECOND_TRY]) {
    const page = await pageFrom(
      sql`select id, seq from (${newest} order by seq desc limit ${sql.lit(tried)}) p where ${matches}`,
    );
    if (page.nextCursor) return page;
    const secondTryWouldFill = (page.items.length * SECOND_TRY) / tried > limit;
    if (!secondTryWouldFill) break;
  }
  return pageFrom(
    sql`select * from (select id, seq from ${shelf} and ${matches} offset 0) p order by seq desc`,
  );
}
