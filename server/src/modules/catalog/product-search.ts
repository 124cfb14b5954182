import type { Page, Product, ProductQuery } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { timeAsText } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import {
  afterCursor,
  inPriceRange,
  inSearchIndex,
  matchesInSample,
  matchesOnShelf,
  type Search,
  shelf,
} from './search-filters';
import { searchQuery } from './search-words';

type Row = Product & { seq: number };

/** As one JSON value, which the server reads in a fraction of the time that rows take. */
interface Found {
  products: Row[] | null;
}

const productKey = z.int();

/** How far back in `seq` the first turn walks, and how many rows it may take from the index. */
const FIRST_TURN = { span: 6000, found: 1500 };
const TURN_GROWTH = 8;
const SAMPLED = 1 / 400;

const columns = sql`
  p.id, p.seq, vendor_id as "vendorId", category_id as "categoryId", name, description, p.price,
  compare_at as "compareAt", stock, photos, tags,
  ${timeAsText('updated_at')} as "updatedAt", store.*`;
const approvedStore = sql`lateral (
  select store_name as "storeName", is_open as "storeOpen" from vendors
  where id = p.vendor_id and status = 'approved' limit 1
) store`;

export async function findProduct(db: Db, id: string): Promise<Product> {
  const { rows } = await sql<Row>`
    select ${columns} from products p, ${approvedStore}
    where p.id = ${id} and active and not archived`.execute(db);
  if (!rows[0]) throw notFound('product');
  return rows[0];
}

/** Candidates carry only their place in the table, which holds for the length of a statement. */
function newestOf(candidates: RawBuilder<unknown>, search: Search): RawBuilder<Found> {
  return sql`
    select json_agg(product) as products from (
      select ${columns} from (select ctid, seq from ${candidates}) found,
        lateral (select * from products where ctid = found.ctid limit 1) p, ${approvedStore}
      order by found.seq desc ${pageLimit(search.limit)}) product`;
}

const pageOf = ([found]: Found[], { limit }: Search): Page<Product> =>
  toPage(found?.products ?? [], limit, (row) => row.seq);

async function pageFrom(
  db: Db,
  candidates: RawBuilder<unknown>,
  search: Search,
): Promise<Page<Product>> {
  return pageOf((await newestOf(candidates, search).execute(db)).rows, search);
}

const walkEnd = (search: Search, span: number): RawBuilder<unknown> =>
  sql`(select seq - ${span} from ${shelf(search)} order by seq desc limit 1)`;

const walk = (search: Search, span: number): RawBuilder<unknown> =>
  sql`(
    select ctid, seq from ${matchesOnShelf(search)} and seq > ${walkEnd(search, span)}
      and (select status = 'approved' from vendors where id = vendor_id)
    order by seq desc ${pageLimit(search.limit)}) walked`;

/**
 * The index gathers every match before it gives the first, so it is not asked when a sample shows
 * twice too many. Pages are counted, not rows, because an import puts like products side by side.
 */
const looksCommon = (search: Search, found: number): RawBuilder<unknown> => sql`
  select count(distinct (ctid::text::point)[0]) >= ${Math.ceil(2 * found * SAMPLED)}
  from ${matchesInSample(search, SAMPLED)}`;

/**
 * A page of all matches, or undefined if there are too many to sort. A shelf that ends within
 * the walk is not looked up, since the index would also find every match before the cursor.
 */
async function pageFromIndex(
  db: Db,
  search: Search,
  { span, found }: typeof FIRST_TURN,
): Promise<Page<Product> | undefined> {
  const sorted = sql`(
    select ctid, seq from hits where complete ${inPriceRange(search)} ${afterCursor(search)}
    union all select ctid, seq from ${walk(search, span)} where not exists (table older)
    order by seq desc) p`;
  const { rows } = await sql<Found & { complete: boolean }>`
    with older as materialized (
      select from ${shelf(search)} and seq <= ${walkEnd(search, span)} order by seq desc limit 1
    ), common as materialized (
      select from older where (${looksCommon(search, found)})
    ), hits as materialized (
      select ctid, seq, price from ${inSearchIndex(search)}
        and exists (table older) and not exists (table common) limit ${found}
    )
    select * from (select count(*) < ${found} and not exists (table common) as complete from hits) tally,
      lateral (${newestOf(sorted, search)}) page`.execute(db);
  return rows[0]?.complete ? pageOf(rows, search) : undefined;
}

export async function searchProducts(db: Db, query: ProductQuery): Promise<Page<Product>> {
  const { q, ids, minPrice, maxPrice } = query;
  const words = q ? searchQuery(q) : undefined;
  if (words === '') return { items: [], nextCursor: null };
  const search = { ...query, words, before: readCursor(query.cursor, productKey) };

  if (ids) {
    const listed = sql`${matchesOnShelf(search)} and id = any(${ids}::uuid[])`;
    return pageFrom(db, sql`(select ctid, seq from ${listed} offset 0) p`, search);
  }
  if ((words ?? minPrice ?? maxPrice) === undefined) return pageFrom(db, shelf(search), search);

  // What is common fills its page among the newest products, and what is rare has few entries in
  // the index, which come in no order. The planner cannot tell which it was given, and either
  // mistake reads the whole table. So the two ways take turns, each allowed more rows than before.
  for (let { span, found } = FIRST_TURN; ; span *= TURN_GROWTH, found *= TURN_GROWTH) {
    const newest = await pageFrom(db, walk(search, span), search);
    const page = newest.nextCursor ? newest : await pageFromIndex(db, search, { span, found });
    if (page) return page;
  }
}
