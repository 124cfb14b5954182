import type { StockLevel } from '@marketplace/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database';

/** Conditions on a product that is not archived. Every count and list uses these, so they agree. */
export const atLevel: Record<StockLevel, RawBuilder<boolean>> = {
  low: sql`(active and stock <= low_stock_threshold)`,
  out: sql`(active and stock = 0)`,
  short: sql`(on_hand < committed)`,
};

export async function countLowStock(db: Db, vendorId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from products
    where vendor_id = ${vendorId} and not archived and ${atLevel.low}`.execute(db);
  return rows[0]?.count ?? 0;
}
