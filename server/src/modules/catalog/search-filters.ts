import type { ProductQuery } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import { when } from '../../platform/database/fragments';

type Fragment = RawBuilder<unknown>;

export interface Search extends ProductQuery {
  /** A tsquery's text. */
  words?: string;
  /** The `seq` of the last product already sent. */
  before?: number;
}

const onSale = sql`products where active and not archived`;

const hasWords = ({ words }: Search): Fragment => when(words, sql`and words @@ ${words}::tsquery`);

export const afterCursor = ({ before }: Search): Fragment => when(before, sql`and seq < ${before}`);

const inPlace = ({ storeId, categoryId }: Search): Fragment => sql`
  ${when(storeId, sql`and vendor_id = ${storeId}`)}
  ${when(categoryId, sql`and category_id = ${categoryId}`)}`;

/** The products of the chosen store and category, which indexes hold in newest-first order. */
export function shelf(search: Search): Fragment {
  const { storeId, categoryId } = search;
  return sql`${onSale} ${inPlace(search)}
    ${(storeId ?? categoryId) ? sql`` : sql`and seq > 0 /* products_newest */`}
    ${afterCursor(search)}`;
}

export const inPriceRange = ({ minPrice, maxPrice }: Search): Fragment => sql`
  ${when(minPrice, sql`and price >= ${minPrice}::bigint`)}
  ${when(maxPrice, sql`and price <= ${maxPrice}::bigint`)}`;

/** Checked row by row: `coalesce` keeps the planner off the search index, and expecting many. */
export const matchesOnShelf = (search: Search): Fragment =>
  sql`${shelf(search)} and coalesce(true ${hasWords(search)} ${inPriceRange(search)}, false)`;

/** The matches on a share of the table's pages, which are the same ones each time. */
export function matchesInSample(search: Search, share: number): Fragment {
  return sql`products tablesample system (${sql.lit(share * 100)}) repeatable (0)
    where active and not archived ${hasWords(search)} ${inPriceRange(search)} ${inPlace(search)}`;
}

/**
 * The search as conditions that only the index products_search can serve. It ignores the cursor,
 * and also finds prices just outside the range.
 */
export function inSearchIndex(search: Search): Fragment {
  const { storeId, categoryId, minPrice, maxPrice } = search;
  const bands = sql`bands_covering(${minPrice ?? null}, ${maxPrice ?? null})`;
  return sql`${onSale} ${hasWords(search)}
    ${when(storeId, sql`and array[vendor_id] && array[${storeId}::uuid]`)}
    ${when(categoryId, sql`and array[category_id] && array[${categoryId}::text]`)}
    ${when(minPrice ?? maxPrice, sql`and price_bands(price) && (select ${bands})`)}`;
}
