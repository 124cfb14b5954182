import { type CountedLine, type CountResult, limits, type StockCount } from '@marketplace/contract';
import { sql } from 'kysely';
import { invalidField } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { writeBatch } from './batches';
import type { NewMove } from './ledger';
import { lockProducts } from './locks';

/** A line dated further after its own sending shows that the phone's clock was changed. */
const CLOCK_SLACK_MS = 5000;

interface Past extends Pick<CountedLine, 'expected' | 'movesSince'> {
  /** The figure has been put right since, so the count's difference would be applied twice. */
  overtaken: boolean;
}

/** Looks at each product as it stood `ages` milliseconds ago. Rows come in the order asked. */
async function lookBack(work: Work, productIds: string[], ages: number[]): Promise<Past[]> {
  const { rows } = await sql<Past>`
    select coalesce(last.on_hand_after, 0) as expected,
      coalesce(since.overtaken, false) as overtaken, coalesce(since.moves, '[]') as moves_since
    from unnest(${productIds}::uuid[], ${ages}::float8[]) with ordinality as line (id, age, place)
    cross join lateral (select statement_timestamp() - make_interval(secs => age / 1000)) t (moment)
    left join lateral (
      select on_hand_after from stock_moves where product_id = line.id and at <= moment
      order by at desc, id desc limit 1
    ) last on true
    cross join lateral (
      select bool_or(overtaken) as overtaken,
        json_agg(json_build_object('kind', kind, 'onHandDelta', change)) as moves
      from (
        select kind, sum(on_hand_delta) as change,
          bool_or(sets_figure or kind in ('count', 'correction', 'undo', 'import')) as overtaken
        from stock_moves where product_id = line.id and at > moment and reason = 'manual'
        group by kind
      ) by_kind
    ) since
    order by place`.execute(work.db);
  return rows;
}

/**
 * Applies the difference between each counted figure and what was on hand at that moment, so
 * whatever was sold since still counts. Of the phone's clock only the gap to `sentAt` is used.
 */
export async function countStock(
  work: Work,
  vendorId: string,
  count: StockCount,
  arrivedAt: number,
): Promise<CountResult> {
  const productIds = count.lines.map((line) => line.productId);
  if (new Set(productIds).size < productIds.length) {
    throw invalidField('lines', 'A product can be in a count only once');
  }
  const locked = await lockProducts(work, vendorId, productIds);

  const sentAt = Date.parse(count.sentAt);
  const gapOf = (line: { countedAt: string }): number => sentAt - Date.parse(line.countedAt);
  const waited = performance.now() - arrivedAt;
  const ages = count.lines.map((line) => Math.max(0, gapOf(line)) + waited);
  const pasts = await lookBack(work, productIds, ages);

  const lines = count.lines.map((line, index): CountedLine => {
    const { productId, counted } = line;
    const { name, onHand, cost } = locked(productId);
    const { expected, overtaken, movesSince } = pasts[index] as Past;
    const difference = counted - expected;
    const after = onHand + difference;
    const stale = overtaken || after < 0 || after > limits.onHand || gapOf(line) < -CLOCK_SLACK_MS;
    const value = cost === null ? null : difference * cost;
    return { productId, name, counted, expected, difference, value, stale, movesSince };
  });

  const moves = lines
    .filter((line) => !line.stale)
    .map(({ productId, difference }): NewMove => {
      return { productId, kind: 'count', onHandDelta: difference, setsFigure: true };
    });
  if (count.dryRun || moves.length === 0) return { batchId: null, lines };
  return { batchId: (await writeBatch(work, vendorId, moves)).batchId, lines };
}
