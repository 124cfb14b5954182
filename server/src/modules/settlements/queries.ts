import {
  type Earnings,
  limits,
  type Page,
  type PageQuery,
  type Settlement,
  type SettlementDetail,
  type SettlementLine,
} from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import { localDay, mondayOf, startOf } from '../../platform/calendar';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';

const weekAndSeq = z.tuple([z.iso.date().regex(/^[12]/), z.int()]);

/** Each settlement lists its orders, so a busy store's page ends early and its cursor goes on. */
export async function listSettlements(
  db: Db,
  payeeId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Settlement>> {
  const [week, seq] = readCursor(cursor, weekAndSeq) ?? ['infinity', 0];
  const { rows } = await sql<Settlement & { seq: number }>`
    select s.*, case when sum(order_count) over newer - order_count < ${limits.settlementPageOrders}
      then (
        select coalesce(json_agg(order_id order by delivered_at desc), '[]')
        from settlement_lines where settlement_id = s.id) end as order_ids
    from settlements s
    where payee_id = ${payeeId} and (period_start, seq) < (${week}::date, ${seq}::bigint)
    window newer as (order by period_start desc, seq desc rows unbounded preceding)
    order by period_start desc, seq desc ${pageLimit(limit)}`.execute(db);
  const fitting = rows.filter((row) => row.orderIds !== null).length;
  return toPage(rows, Math.min(limit, fitting), (row) => [row.periodStart, row.seq]);
}

/** One statement, so the lines always add up to the totals beside them. */
export async function findSettlement(
  db: Db,
  payeeId: string,
  id: string,
): Promise<SettlementDetail> {
  const { rows } = await sql<Omit<Settlement, 'orderIds'> & { lines: SettlementLine[] }>`
    select s.*, (
      select json_agg(json_build_object(
        'orderId', order_id, 'orderNumber', (select number from orders where id = order_id),
        'deliveredAt', to_char(delivered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'gross', gross, 'commission', commission, 'net', gross - commission,
        'cashCollected', cash_collected) order by delivered_at desc)
      from settlement_lines where settlement_id = s.id) as lines
    from settlements s where id = ${id} and payee_id = ${payeeId}`.execute(db);
  if (!rows[0]) throw notFound('settlement');
  return { ...rows[0], orderIds: rows[0].lines.map((line) => line.orderId) };
}

/** SQL for what a payee's deliveries have brought in since the start of a day. */
export function earnedSince(
  { settings }: Context,
  payeeId: string,
  day: RawBuilder<string>,
  figure: 'gross' | 'net',
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(${figure === 'net' ? sql`l.gross - l.commission` : sql`l.gross`}), 0)
    from settlements s join settlement_lines l on l.settlement_id = s.id
    where s.payee_id = ${payeeId} and s.period_start >= ${mondayOf(day)}
      and l.delivered_at >= ${startOf(settings, day)})`;
}

export async function findEarnings(context: Context, payeeId: string): Promise<Earnings> {
  const today = localDay(context.settings);
  const { rows } = await sql<Earnings>`
    select ${earnedSince(context, payeeId, today, 'net')} as today,
      ${earnedSince(context, payeeId, mondayOf(today), 'net')} as this_week,
      coalesce(sum(net), 0) as unpaid, coalesce(sum(cash_collected), 0) as cash_collected
    from settlements where payee_id = ${payeeId} and status = 'pending'`.execute(context.db);
  return rows[0] as Earnings;
}
