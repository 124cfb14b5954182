import { forecast, type MoveKind } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';

/** A store's moves of some kinds within the forecast's window, less those that were undone. */
export function recentMoves(vendorId: string, kinds: readonly MoveKind[]): RawBuilder<unknown> {
  const inWindow = sql`vendor_id = ${vendorId}
    and at > now() - make_interval(days => ${sql.lit(forecast.windowDays)})`;
  return sql`(
    select product_id, kind, on_hand_delta, committed_delta from stock_moves m
    where ${inWindow} and kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))})
      and batch_id in (
        select distinct undoes_batch_id from stock_moves where ${inWindow} and kind = 'undo'
      ) is not true
  )`;
}
