import {
  fields,
  type Page,
  type StockBatch,
  type StockMove,
  type StockMoveQuery,
} from '@marketplace/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../platform/database';
import { when } from '../../platform/database/fragments';
import { notFound } from '../../platform/errors';
import { pageLimit, readCursor, toPage } from '../../platform/paging';
import { moveColumns } from './ledger';

const moveKey = z.tuple([fields.instant, z.int()]);

export async function listMoves(
  db: Db,
  vendorId: string,
  { productId, kind, batchId, limit, cursor }: StockMoveQuery,
): Promise<Page<StockMove>> {
  const after = readCursor(cursor, moveKey);
  const { rows } = await sql<StockMove>`
    select ${moveColumns},
      (select name from products where id = m.product_id) as product_name,
      (select number from orders where id = m.order_id and reached_vendor) as order_number,
      coalesce((
        select true from stock_moves u
        where u.undoes_batch_id = m.batch_id and u.product_id = m.product_id
      ), false) as undone
    from stock_moves m
    where m.vendor_id = ${vendorId}
      ${when(productId, sql`and m.product_id = ${productId}`)}
      ${when(kind, sql`and m.kind = ${kind}`)}
      ${when(batchId, sql`and m.batch_id = ${batchId}`)}
      ${(productId ?? kind ?? batchId) ? sql`` : sql`and m.id > 0 /* stock_moves_by_store */`}
      ${when(after, sql`and (m.at, m.id) < (${after?.[0]}, ${after?.[1]})`)}
    order by m.at desc, m.id desc ${pageLimit(limit)}`.execute(db);
  return toPage(rows, limit, (move) => [move.at, Number(move.id)]);
}

export async function findBatch(db: Db, vendorId: string, batchId: string): Promise<StockBatch> {
  const { rows } = await sql<StockBatch>`
    select batch_id as id, min(kind) as kind, min(note) as note, min(at) as at,
      count(*) as line_count, sum(on_hand_delta) as on_hand_delta,
      exists (select from stock_moves where undoes_batch_id = ${batchId}) as undone
    from stock_moves where batch_id = ${batchId} and vendor_id = ${vendorId}
    group by batch_id`.execute(db);
  if (!rows[0]) throw notFound('batch');
  return rows[0];
}
