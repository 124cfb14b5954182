import { limits } from '@marketplace/contract';
import { invalidField, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import type { LockedOrder } from '../orders';

interface Attempts {
  wrongCodes: number;
  lockedUntil: string | null;
}

function lockedFor(retryAfter: number): Refusal {
  const message = `Too many wrong codes. Try again in ${Math.ceil(retryAfter / 60)} min`;
  return new Refusal('locked', message, { retryAfter, attemptsLeft: 0 });
}

/** A wrong code's refusal is returned, not thrown, because its count has to be committed. */
export async function checkHandoverCode(
  work: Work,
  order: LockedOrder,
  { wrongCodes, lockedUntil }: Attempts,
  code: string | undefined,
): Promise<Refusal | undefined> {
  const now = Date.parse(order.now);
  const wait = lockedUntil ? Date.parse(lockedUntil) - now : 0;
  if (wait > 0) throw lockedFor(Math.ceil(wait / 1000));
  if (!code) throw invalidField('code', "Enter the customer's handover code");
  if (code === order.handoverCode) return undefined;

  const attemptsLeft = limits.handoverAttempts - wrongCodes - 1;
  const { handoverLockSeconds } = work.settings;
  await work.db
    .updateTable('deliveries')
    .set(
      attemptsLeft > 0
        ? { wrongCodes: wrongCodes + 1 }
        : { wrongCodes: 0, lockedUntil: new Date(now + handoverLockSeconds * 1000) },
    )
    .where('id', '=', order.id)
    .execute();
  return attemptsLeft > 0
    ? new Refusal('wrong_code', 'That code is not right', { attemptsLeft })
    : lockedFor(handoverLockSeconds);
}
