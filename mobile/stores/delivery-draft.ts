import type { VendorProduct } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

import { randomId } from '@/lib/random-id';
import { keyHasLapsed } from '@/lib/retries';
import { codeOf } from '@/lib/stock/codes';
import type { DeliveryLine } from '@/lib/stock/delivery';
import { stepped } from '@/lib/stock/typed-values';

import { createUserStore } from './user-store';

interface DeliveryDraft {
  /** The line touched by the latest scan comes first. */
  lines: DeliveryLine[];
  reference: string;
  /** Set from a save until its answer. Meanwhile the draft must stay as it was sent. */
  retryKey: string | null;
  /** When that key was made. */
  frozenAt: number;
}

const EMPTY: DeliveryDraft = { lines: [], reference: '', retryKey: null, frozenAt: 0 };

export const useDeliveryDraft = createUserStore({ name: 'delivery', version: 1 }, () => EMPTY);

function edit(change: (draft: DeliveryDraft) => Partial<DeliveryDraft>): void {
  if (useDeliveryDraft.getState().retryKey === null) useDeliveryDraft.setState(change);
}

/** Adds one unit. False when the delivery has no room for another product. */
export function addToDelivery(product: VendorProduct): boolean {
  const { lines } = useDeliveryDraft.getState();
  const others = lines.filter(({ productId }) => productId !== product.id);
  if (others.length >= limits.batchLines) return false;
  const { quantity = '', cost = '' } = lines.find((line) => line.productId === product.id) ?? {};
  const line: DeliveryLine = {
    productId: product.id,
    name: product.name,
    code: codeOf(product),
    lastCost: product.cost,
    quantity: stepped(quantity, 1),
    cost,
  };
  edit(() => ({ lines: [line, ...others] }));
  return true;
}

export function changeDeliveryLine(productId: string, changes: Partial<DeliveryLine>): void {
  edit(({ lines }) => ({
    lines: lines.map((line) => (line.productId === productId ? { ...line, ...changes } : line)),
  }));
}

export function removeDeliveryLine(productId: string): void {
  edit(({ lines }) => ({ lines: lines.filter((line) => line.productId !== productId) }));
}

export function setDeliveryReference(reference: string): void {
  edit(() => ({ reference }));
}

/**
 * Freezes the draft, and gives the key that every attempt to save it must carry. Null when the
 * first attempt is too old to repeat safely; the draft is then open again.
 */
export function freezeDelivery(): string | null {
  const { retryKey, frozenAt } = useDeliveryDraft.getState();
  if (retryKey === null) useDeliveryDraft.setState({ retryKey: randomId(), frozenAt: Date.now() });
  else if (keyHasLapsed(frozenAt)) reopenDelivery();
  return useDeliveryDraft.getState().retryKey;
}

export function reopenDelivery(): void {
  useDeliveryDraft.setState({ retryKey: null });
}

export function clearDelivery(): void {
  useDeliveryDraft.setState(EMPTY);
}
