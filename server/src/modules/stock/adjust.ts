import { type Adjustment, kindAllows, type SavedBatch } from '@marketplace/contract';
import { sql } from 'kysely';
import { invalidField, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { checkOnHand, writeBatch } from './batches';
import type { NewMove } from './ledger';
import { type LockedProduct, lockProducts } from './locks';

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

type Line = Adjustment['lines'][number];

const changeOf = ({ delta = 0, setOnHand, seenOnHand = 0 }: Line): number =>
  setOnHand === undefined ? delta : setOnHand - seenOnHand;

/** Lines apply in order, so a product that comes twice is checked against its running figure. */
function checkLines({ kind, lines }: Adjustment, locked: (id: string) => LockedProduct): void {
  const running = new Map<string, number>();
  for (const [index, line] of lines.entries()) {
    const { productId } = line;
    const product = locked(productId);
    const { name, onHand } = product;
    const before = running.get(productId) ?? onHand;
    const setsFigure = line.setOnHand !== undefined;
    if (setsFigure && line.seenOnHand !== before) {
      throw new Refusal('stock_moved', `${name} has changed and now has ${onHand} on hand`, {
        productId,
        onHand,
      });
    }
    const change = changeOf(line);
    if (!kindAllows(kind, change)) {
      const message = `This reason cannot ${change > 0 ? 'add to' : 'take from'} the stock`;
      throw invalidField(`lines.${index}.${setsFigure ? 'setOnHand' : 'delta'}`, message);
    }
    checkOnHand(product, before + change);
    running.set(productId, before + change);
  }
}

export async function adjustStock(
  work: Work,
  vendorId: string,
  adjustment: Adjustment,
): Promise<SavedBatch> {
  const { kind, note, lines } = adjustment;
  const moves = lines.map((line): NewMove => ({
    productId: line.productId,
    kind,
    onHandDelta: changeOf(line),
    setsFigure: line.setOnHand !== undefined,
  }));
  const productIds = lines.map((line) => line.productId);
  // The moves travel with the locks. A refusal rolls them back, and says more than their failure.
  const [locked, saved] = await Promise.allSettled([
    lockProducts(work, vendorId, productIds),
    writeBatch(work, vendorId, moves, { note }),
  ]);
  if (locked.status === 'rejected') throw locked.reason;
  checkLines(adjustment, locked.value);
  if (saved.status === 'rejected') throw saved.reason;
  await saveCosts(work, lines);
  return saved.value;
}
