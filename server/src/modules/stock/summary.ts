import { forecast, lossKinds, type StockSummary } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { atLevel } from './levels';
import { recentMoves } from './recent-moves';

// One product's figure times its cost fits a bigint, which adds up far quicker than a numeric.
const valuation = sql`
  coalesce(sum(units), 0) as units, coalesce(sum(units::bigint * cost), 0) as value`;

type Totals = Omit<StockSummary, 'lossDays' | 'losses'>;

export async function summariseStock(db: Db, vendorId: string): Promise<StockSummary> {
  const [totals, losses] = await Promise.all([
    sql<Totals>`
      select ${valuation}, count(*) filter (where cost is null and units > 0) as without_cost,
        json_build_object(
        'all', count(*),
        'low', count(*) filter (where ${atLevel.low}),
        'out', count(*) filter (where ${atLevel.out}),
        'short', count(*) filter (where ${atLevel.short})) as counts
      from (
        select *, on_hand as units from products where vendor_id = ${vendorId} and not archived
      ) p`.execute(db),
    // What a count found missing is a loss too, with no known cause.
    sql<StockSummary['losses'][number]>`
      select kind, sum(units) as units, sum(value) as value, count(uncosted) as without_cost
      from (
        select kind, case when cost is null then p.id end as uncosted, ${valuation}
        from (
          select kind, product_id, -on_hand_delta as units
          from ${recentMoves(vendorId, [...lossKinds, 'count'])} m where on_hand_delta < 0
        ) m join products p on p.id = product_id and p.vendor_id = ${vendorId}
        group by kind, uncosted
      ) lost
      group by kind order by value desc, units desc`.execute(db),
  ]);
  return { ...(totals.rows[0] as Totals), lossDays: forecast.windowDays, losses: losses.rows };
}
