import {
  fields,
  forecast,
  type Page,
  type PageQuery,
  type ReorderLine,
} from '@marketplace/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { atLevel } from './levels';
import { recentMoves } from './recent-moves';

const lineKey = z.tuple([z.number(), fields.id]);

const windowDays = sql.lit(forecast.windowDays);
const minHistoryDays = sql.lit(forecast.minHistoryDays);
const coverDays = sql.lit(forecast.coverDays);

/** Products that are low or will not last the days of cover, the first to run out on top. */
export async function listReorder(
  db: Db,
  vendorId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ReorderLine>> {
  const after = readCursor(cursor, lineKey);
  const sales = recentMoves(vendorId, ['ordered', 'released', 'came_back', 'sold_in_shop']);
  const { rows } = await sql<ReorderLine & { urgency: number }>`
    with sales as (
      select product_id, sum(committed_delta - on_hand_delta) as sold from ${sales} m
      group by product_id
    ), facts as (
      select id, name, sku, stock, ${atLevel.low} as low,
        case when age >= ${minHistoryDays} then greatest(sold, 0) end as sold,
        case when age >= ${minHistoryDays} then least(round(age), ${windowDays})
          else floor(age) end as days
      from products p left join sales on product_id = p.id,
        lateral (select case when created_at < (select now() - make_interval(days => ${windowDays}))
          then ${windowDays} else date_part('epoch', now() - created_at) / 86400 end) product (age)
      where vendor_id = ${vendorId} and active and not archived
    ), lines as (
      select id as product_id, name, sku, stock, days as history_days,
        sold / days as sold_per_day,
        stock * days / nullif(sold, 0) as days_left,
        case when sold is not null then greatest(ceil(sold * ${coverDays} / days) - stock, 0) end
          as suggested,
        coalesce(stock * days / nullif(sold, 0), sign(stock) * (1e12 + stock)) as urgency
      from facts where low or sold * ${coverDays} > stock * days
    )
    select * from lines
    ${when(after, sql`where (urgency, product_id) > (${after?.[0]}, ${after?.[1]})`)}
    order by urgency, product_id ${pageLimit(limit)}`.execute(db);
  return toPage(rows, limit, (line) => [line.urgency, line.productId]);
}
