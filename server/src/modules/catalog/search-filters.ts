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

/** The products of the chosen store and category, which indexes hold in newest-first order. */
export function shelf(search: Search): Fragment {
  const { storeId, categoryId } = search;
  return sql`${onSale}
    ${when(storeId, sql`and vendor_id = ${storeId}`)}
    ${when(categoryId, sql`and category_id = ${categoryId}`)}
    ${(storeId ?? categoryId) ? sql`` : sql`and seq > 0 /* products_newest */`}
    ${afterCursor(search)}`;
}

export const inPriceRange = ({ minPrice, maxPrice }: Search): Fragment => sql`
  ${when(minPrice, sql`and price >= ${minPrice}::bigint`)}
  ${when(maxPrice, sql`and price <= ${maxPrice}::bigint`)}`;

/** Checked row by row: `coalesce` keeps the planner off the search index, and expecting many. */
export const matchesOnShelf = (search: Search): Fragment =>
  sql`${shelf(search)} and coalesce(true ${hasWords(search)} ${inPriceRange(search)}, false)`;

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
