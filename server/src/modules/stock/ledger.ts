import type { Actor, MoveKind, StockMove } from '@marketplace/contract';
import { sql } from 'kysely';
import { timeAsText } from '../../platform/database/fragments';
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
  m.id::text, m.product_id as "productId", m.delta, m.on_hand_delta as "onHandDelta",
  m.committed_delta as "committedDelta", m.reason, m.kind, m.on_hand_after as "onHandAfter",
  m.committed_after as "committedAfter", m.stock_after as "stockAfter", m.note, m.actor as by,
  m.order_id as "orderId", m.batch_id as "batchId", ${timeAsText('m.at')} as at`;

/** What an announcement needs of the product, for a move aliased as "m". */
export const productOfMove = sql`lateral (
  select name as "productName",
    case when active and not archived then low_stock_threshold end as "alertAt"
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
  // pg sets up a parser for each column of each reply, so a move comes as one.
  const { rows } = await sql<{ move: StockMove & WrittenMove }>`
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
    select row_to_json(written) as move from (
      select ${moveColumns}, m.vendor_id as "vendorId", p.*, null as "orderNumber", false as undone
      from m, ${productOfMove} p) written`.execute(work.db);
  const written = rows.map((row) => row.move);
  announceMoves(work, written);
  return written;
}
