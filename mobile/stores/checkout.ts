import type { Order } from '@marketplace/contract';

import { ApiError, offlineError, request } from '@/lib/api';
import { mended, orderLines, withoutOrdered } from '@/lib/cart/lines';
import { isOnline } from '@/lib/network';
import { refresh } from '@/lib/query/refresh';
import { randomId } from '@/lib/random-id';
import { isFinalRefusal, keyHasLapsed } from '@/lib/retries';
import { t } from '@/lib/text';

import { type CheckoutAttempt, useCartStore } from './cart';

export type CheckoutChoices = Pick<CheckoutAttempt, 'addressId' | 'payMethod'>;

/** False once another reply has settled the attempt, or its owner has signed out. */
const isOpen = ({ retryKey }: CheckoutAttempt): boolean =>
  useCartStore.getState().attempt?.retryKey === retryKey;

async function sendAttempt(attempt: CheckoutAttempt, repeated: boolean): Promise<Order[]> {
  const { retryKey, addressId, payMethod, notes } = attempt;
  const body = { addressId, payMethod, notes: notes || null, lines: orderLines(attempt.lines) };
  try {
    const { orders } = await request('POST /orders', { body, retryKey });
    if (isOpen(attempt)) {
      const lines = withoutOrdered(useCartStore.getState().lines, attempt.lines);
      useCartStore.setState({ lines, notes: '', changes: [], attempt: null });
    }
    return orders;
  } catch (error) {
    const settled = error instanceof ApiError && (repeated ? isFinalRefusal(error) : error.refused);
    if (settled && isOpen(attempt)) {
      const lines = mended(useCartStore.getState().lines, error.details.problems ?? []);
      useCartStore.setState({ lines, attempt: null });
      if (error.code === 'not_found') refresh('addresses');
    }
    throw error;
  } finally {
    refresh('orders', 'stock');
  }
}

/**
 * Orders the cart. The attempt is saved first and kept until the server says yes or no. While
 * one is kept, it is sent again unchanged in place of any new one, so nothing is ordered twice.
 */
export async function placeOrder(choices: CheckoutChoices): Promise<Order[]> {
  if (!isOnline()) throw offlineError();
  const { attempt: earlier, lines, notes } = useCartStore.getState();

  if (!earlier) {
    const attempt = { ...choices, lines, notes, retryKey: randomId(), startedAt: Date.now() };
    useCartStore.setState({ attempt });
    return sendAttempt(attempt, false);
  }
  if (keyHasLapsed(earlier.startedAt)) {
    useCartStore.setState({ attempt: null });
    throw new ApiError('conflict', t('cart.checkout.tooOld'));
  }
  return sendAttempt(earlier, true);
}
