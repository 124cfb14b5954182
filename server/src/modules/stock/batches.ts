import { limits, type SavedBatch } from '@marketplace/contract';
import { v7 as newId } from 'uuid';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { type MoveOrigin, type NewMove, writeMoves } from './ledger';
import type { LockedProduct } from './locks';

/** Writes a vendor's moves as one batch, which the history shows and Undo reverses as a whole. */
export async function writeBatch(
  work: Work,
  vendorId: string,
  moves: NewMove[],
  details: Pick<MoveOrigin, 'note' | 'undoesBatchId' | 'at'> = {},
): Promise<SavedBatch> {
  const batchId = newId();
  const origin: MoveOrigin = { actor: 'vendor', actorId: vendorId, batchId, ...details };
  return { batchId, moves: await writeMoves(work, moves, origin) };
}

export function checkOnHand({ id, name, onHand }: LockedProduct, result: number): void {
  const details = { productId: id, onHand };
  if (result < 0) throw new Refusal('below_zero', `${name} has only ${onHand} on hand`, details);
  if (result > limits.onHand) {
    throw new Refusal('invalid', `${name} would have more on hand than can be kept`, details);
  }
}
