import { sql } from 'kysely';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';

export interface LockedProduct {
  id: string;
  name: string;
  onHand: number;
  committed: number;
  cost: number | null;
}

/**
 * Locks a store's products in id order, the order that every writer uses, and returns a way to
 * look them up. Refuses if one is not the store's.
 */
export async function lockProducts(
  work: Work,
  vendorId: string,
  productIds: string[],
): Promise<(productId: string) => LockedProduct> {
  const { rows } = await sql<LockedProduct>`
    select p.* from unnest(${[...new Set(productIds)].sort()}::uuid[]) as wanted (id), lateral (
      select id, name, on_hand, committed, cost from products
      where id = wanted.id and vendor_id = ${vendorId} for no key update
    ) p`.execute(work.db);
  const locked = new Map(rows.map((product) => [product.id, product]));
  const find = (productId: string): LockedProduct => {
    const product = locked.get(productId);
    if (!product) throw new Refusal('not_found', 'This product was not found', { productId });
    return product;
  };
  productIds.forEach(find);
  return find;
}
