import type { Actor, MoveKind, StockMove } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Work } from '../../platform/work';
import { announceMoves, type WrittenMove } from './announcements';

export interface NewMove {
  productId: string;
  kind: MoveKind;
  onHandDelta?: number;
  committedDelta?: number;
  /** The vendor gave the resulting figure, not a difference. */
  setsFigure?: boolean;
  orderId?: string;
}

/** Who made the moves, and what they share. */
export interface MoveOrigin {
  actor: Actor;
  actorId?: string;
  note?: string | null;
  batchId?: string;
  undoesBatchId?: string;
  /** Now, unless given. A product's moves never go back in time. */
  at?: Date;
}

/** The fields of a StockMove that stand in its own row, for a move aliased as "m". */
export const moveColumns = sql`
  m.id::text, m.product_id, m.delta, m.on_hand_delta, m.committed_delta, m.reason, m.kind,
  m.on_hand_after, m.committed_after, m.stock_after, m.note, m.actor as by, m.order_id,
  m.batch_id, m.at`;

/** What an announcement needs of the product, for a move aliased as "m". */
export const productOfMove = sql`lateral (
  select name as product_name,
    case when active and not archived then low_stock_threshold end as alert_at
  from products where id = m.product_id limit 1)`;

/**
 * Appends moves; the database applies each to its product. A caller that writes to several
 * products has locked them first, in id order.
 */
export async function writeMoves(
  work: Work,
  moves: NewMove[],
  origin: MoveOrigin,
): Promise<StockMove[]> {
  if (moves.length === 0) return [];
  const { rows } = await sql<StockMove & WrittenMove>`
    with m as (
      insert into stock_moves (product_id, kind, on_hand_delta, committed_delta, sets_figure,
        order_id, actor, actor_id, note, batch_id, undoes_batch_id, at)
      select line.*, ${origin.actor}, ${origin.actorId ?? null}::uuid, ${origin.note || null},
        ${origin.batchId ?? null}::uuid, ${origin.undoesBatchId ?? null}::uuid,
        coalesce(${origin.at ?? null}::timestamptz, clock_timestamp())
      from unnest(
        ${moves.map((move) => move.productId)}::uuid[],
        ${moves.map((move) => move.kind)}::text[],
        ${moves.map((move) => move.onHandDelta ?? 0)}::int[],
        ${moves.map((move) => move.committedDelta ?? 0)}::int[],
        ${moves.map((move) => move.setsFigure ?? false)}::boolean[],
        ${moves.map((move) => move.orderId ?? null)}::uuid[]
      ) as line
      returning *
    )
    select ${moveColumns}, m.vendor_id, p.*, null as order_number, false as undone
    from m, ${productOfMove} p`.execute(work.db);
  announceMoves(work, rows);
  return rows;
}
