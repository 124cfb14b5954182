import type { Page, Product, ProductQuery } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { afterCursor, inSearchIndex, matches, type Search, shelf } from './search-filters';
import { searchQuery } from './search-words';

type Row = Product & { seq: number };

const productKey = z.int();

/** How many rows the first turn may walk, and take from the index, where each costs far more. */
const FIRST_TURN = { walked: 3000, found: 2000 };
const TURN_GROWTH = 8;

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

/** Candidates carry only their place in the table, which holds for the length of a statement. */
function newestOf(candidates: RawBuilder<unknown>, search: Search): RawBuilder<Row> {
  return sql`
    select ${columns} from (select ctid, seq from ${candidates}) found,
      lateral (select * from products where ctid = found.ctid limit 1) p, ${approvedStore}
    order by found.seq desc ${pageLimit(search.limit)}`;
}

const pageOf = (rows: Row[], { limit }: Search): Page<Product> =>
  toPage(rows, limit, (row) => row.seq);

async function pageFrom(
  db: Db,
  candidates: RawBuilder<unknown>,
  search: Search,
): Promise<Page<Product>> {
  return pageOf((await newestOf(candidates, search).execute(db)).rows, search);
}

/** Whether the shelf goes on past the products walked, and if so what the index finds. */
async function askIndex(
  db: Db,
  search: Search,
  { walked, found }: typeof FIRST_TURN,
): Promise<Page<Product> | 'nothing older' | 'too many'> {
  const sorted = sql`(
    select * from hits where complete and ${matches(search)} ${afterCursor(search)}
    order by seq desc) p`;
  const { rows } = await sql<Row & { hasOlder: boolean; complete: boolean }>`
    with older as materialized (
      select seq from ${shelf(search)} order by seq desc offset ${sql.lit(walked)} limit 1
    ), hits as materialized (
      select ctid, seq, words, price from ${inSearchIndex(search)} and exists (table older)
      limit ${found}
    )
    select * from (
      select exists (table older) as has_older, count(*) < ${found} as complete from hits
    ) tally left join lateral (${newestOf(sorted, search)}) page on true
    order by seq desc`.execute(db);
  if (!rows[0]?.hasOlder) return 'nothing older';
  if (!rows[0].complete) return 'too many';
  return pageOf(rows[0].id ? rows : [], search);
}

export async function searchProducts(db: Db, query: ProductQuery): Promise<Page<Product>> {
  const { q, ids, minPrice, maxPrice } = query;
  const words = q ? searchQuery(q) : undefined;
  if (words === '') return { items: [], nextCursor: null };
  const search = { ...query, words, before: readCursor(query.cursor, productKey) };
  const pageAmong = (products: RawBuilder<unknown>): Promise<Page<Product>> =>
    pageFrom(
      db,
      sql`(select ctid, seq, words, price from ${products}) p where ${matches(search)}`,
      search,
    );

  if (ids) return pageAmong(sql`${shelf(search)} and id = any(${ids}::uuid[]) offset 0`);
  if ((words ?? minPrice ?? maxPrice) === undefined) return pageFrom(db, shelf(search), search);

  // What is common fills its page among the newest products, and what is rare has few entries in
  // the index, which come in no order. The planner cannot tell which it was given, and either
  // mistake reads the whole table. So the two ways take turns, each allowed more rows than before.
  for (let { walked, found } = FIRST_TURN; ; walked *= TURN_GROWTH, found *= TURN_GROWTH) {
    const page = await pageAmong(sql`${shelf(search)} order by seq desc limit ${sql.lit(walked)}`);
    if (page.nextCursor) return page;
    const answer = await askIndex(db, search, { walked, found });
    if (answer === 'nothing older') return page;
    if (answer !== 'too many') return answer;
  }
}
