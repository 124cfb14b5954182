import {
  type Category,
  fields,
  type Page,
  type PageQuery,
  type Store,
} from '@marketplace/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { cursorText, pageLimit, readCursor, toPage } from '../../platform/paging';

const categoryKey = z.tuple([z.int32(), cursorText]);
const storeKey = z.tuple([z.boolean(), cursorText, fields.id]);

const approvedStores = sql`
  select id, store_name, category, pickup_address ->> 'city' as city, logo_url, is_open, rating
  from vendors where status = 'approved'`;

export async function listCategories(
  db: Db,
  { limit, cursor }: PageQuery,
): Promise<Page<Category>> {
  const after = readCursor(cursor, categoryKey);
  const { rows } = await sql<Category>`
    select id, name, sort from categories
    ${when(after, sql`where (sort, id) > (${after?.[0]}, ${after?.[1]})`)}
    order by sort, id ${pageLimit(limit)}`.execute(db);
  return toPage(rows, limit, (category) => [category.sort, category.id]);
}

export async function listStores(
  db: Db,
  { q, limit, cursor }: PageQuery & { q?: string },
): Promise<Page<Store>> {
  const after = readCursor(cursor, storeKey);
  const { rows } = await sql<Store>`
    ${approvedStores}
    ${when(q, sql`and strpos(lower(store_name), lower(${q})) > 0`)}
    ${when(after, sql`and (not is_open, store_name, id) > (${after?.[0]}, ${after?.[1]}, ${after?.[2]})`)}
    order by not is_open, store_name, id ${pageLimit(limit)}`.execute(db);
  return toPage(rows, limit, (store) => [!store.isOpen, store.storeName, store.id]);
}

export async function findStore(db: Db, id: string): Promise<Store> {
  const { rows } = await sql<Store>`${approvedStores} and id = ${id}`.execute(db);
  if (!rows[0]) throw notFound('store');
  return rows[0];
}
