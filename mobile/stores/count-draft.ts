import type { SheetProduct } from '@/lib/stock/count-sheet';
import { stepped, typedFigure } from '@/lib/stock/typed-values';

import { NO_SHEET, useCountSheet } from './count-sheet';
import { createUserStore } from './user-store';

export interface CountedFigure {
  typed: string;
  /** When it was last changed, by the phone's clock. */
  at: number;
}

/** What the batches that have been applied so far came to. */
export interface AppliedCount {
  batchIds: string[];
  products: number;
  staleIds: string[];
}

export interface CountDraft {
  /** By product id. A line leaves once it has been applied. */
  counts: Record<string, CountedFigure>;
  /** Rises with every change, so that a review is never of older figures. */
  revision: number;
  /** Set while a batch awaits its answer. Meanwhile the figures must stay as they were sent. */
  retryKey: string | null;
  applied: AppliedCount;
}

const EMPTY: CountDraft = {
  counts: {},
  revision: 0,
  retryKey: null,
  applied: { batchIds: [], products: 0, staleIds: [] },
};

export const useCountDraft = createUserStore({ name: 'count', version: 1 }, () => EMPTY);

export function startCount(scope: string, products: SheetProduct[], recount = false): void {
  useCountDraft.setState(EMPTY);
  useCountSheet.setState({ scope, products, recount });
}

export function endCount(): void {
  useCountDraft.setState(EMPTY);
  useCountSheet.setState(NO_SHEET);
}

/** Stamps the figure with this moment. A blank means not counted, which is not the same as 0. */
export function setCount(productId: string, typed: string): void {
  const { counts: before, revision, retryKey } = useCountDraft.getState();
  if (retryKey !== null) return;
  const counts = { ...before, [productId]: { typed, at: Date.now() } };
  if (typed.trim() === '') delete counts[productId];
  useCountDraft.setState({ counts, revision: revision + 1 });
}

export function countOneMore(productId: string): void {
  setCount(productId, stepped(useCountDraft.getState().counts[productId]?.typed ?? '', 1));
}

/** The first product whose figure is not a quantity. */
export function findMistake(): SheetProduct | undefined {
  const { counts } = useCountDraft.getState();
  return useCountSheet.getState().products.find(([id]) => {
    const figure = counts[id];
    return figure && !typedFigure.safeParse(figure.typed).success;
  });
}
