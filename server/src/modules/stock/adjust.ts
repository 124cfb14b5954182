import { type Adjustment, kindAllows, type SavedBatch } from '@marketplace/contract';
import { sql } from 'kysely';
import { invalidField, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { checkOnHand, writeBatch } from './batches';
import type { NewMove } from './ledger';
import { lockProducts } from './locks';

async function saveCosts(work: Work, lines: Adjustment['lines']): Promise<void> {
  const costs = new Map(
    lines.flatMap(({ productId, cost }) => (typeof cost === 'number' ? [[productId, cost]] : [])),
  );
  if (costs.size === 0) return;
  await sql`
    update products set cost = line.cost, updated_at = now()
    from unnest(${[...costs.keys()]}::uuid[], ${[...costs.values()]}::int[]) as line (id, cost)
    where products.id = line.id and products.cost is distinct from line.cost`.execute(work.db);
}

/** Lines apply in order, so a product that comes twice is checked against its running figure. */
export async function adjustStock(
  work: Work,
  vendorId: string,
  { kind, note, lines }: Adjustment,
): Promise<SavedBatch> {
  const productIds = lines.map((line) => line.productId);
  const locked = await lockProducts(work, vendorId, productIds);
  const running = new Map<string, number>();

  const moves = lines.map(({ productId, delta, setOnHand, seenOnHand }, index): NewMove => {
    const product = locked(productId);
    const { name, onHand } = product;
    const before = running.get(productId) ?? onHand;
    const setsFigure = setOnHand !== undefined;
    if (setsFigure && seenOnHand !== before) {
      throw new Refusal('stock_moved', `${name} has changed and now has ${onHand} on hand`, {
        productId,
        onHand,
      });
    }
    const after = setOnHand ?? before + (delta ?? 0);
    if (!kindAllows(kind, after - before)) {
      const message = `This reason cannot ${after > before ? 'add to' : 'take from'} the stock`;
      throw invalidField(`lines.${index}.${setsFigure ? 'setOnHand' : 'delta'}`, message);
    }
    checkOnHand(product, after);
    running.set(productId, after);
    return { productId, kind, onHandDelta: after - before, setsFigure };
  });

  await saveCosts(work, lines);
  return writeBatch(work, vendorId, moves, { note });
}
