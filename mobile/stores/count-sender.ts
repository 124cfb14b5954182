import type { CountedLine, CountResult, StockCount } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

import { request } from '@/lib/api';
import { refresh } from '@/lib/query/refresh';
import { randomId } from '@/lib/random-id';
import { isFinalRefusal } from '@/lib/retries';

import { type AppliedCount, endCount, startCount, useCountDraft } from './count-draft';
import { useCountSheet } from './count-sheet';

type Lines = StockCount['lines'];

function batchesToSend(): Lines[] {
  const lines = Object.entries(useCountDraft.getState().counts).map(
    ([productId, { typed, at }]) => ({
      productId,
      counted: Number(typed),
      countedAt: new Date(at).toISOString(),
    }),
  );
  return Array.from({ length: Math.ceil(lines.length / limits.batchLines) }, (_, index) =>
    lines.slice(index * limits.batchLines, (index + 1) * limits.batchLines),
  );
}

/** Each attempt is stamped anew: the server dates a line by its gap to `sentAt`. */
function sendLines(lines: Lines, retryKey: string, dryRun?: true): Promise<CountResult> {
  const body = { sentAt: new Date().toISOString(), dryRun, lines };
  return request('POST /stock-counts', { body, retryKey });
}

/** What applying the count would do. Nothing is written. */
export async function reviewCount(): Promise<CountedLine[]> {
  const reviewed: CountedLine[] = [];
  for (const lines of batchesToSend()) {
    reviewed.push(...(await sendLines(lines, randomId(), true)).lines);
  }
  return reviewed;
}

function recordBatch({ batchId, lines }: CountResult, more: boolean): void {
  const sent = new Set(lines.map((line) => line.productId));
  const staleIds = lines.filter((line) => line.stale).map((line) => line.productId);
  useCountDraft.setState(({ counts, applied }) => ({
    counts: Object.fromEntries(Object.entries(counts).filter(([id]) => !sent.has(id))),
    retryKey: more ? randomId() : null,
    applied: {
      batchIds: applied.batchIds.concat(batchId ?? []),
      products: applied.products + lines.length - staleIds.length,
      staleIds: [...applied.staleIds, ...staleIds],
    },
  }));
}

/**
 * Applies the draft batch by batch, and goes on from where it stopped after a failure or a restart.
 * Lines that come back stale become a new, short count.
 */
export async function applyCount(): Promise<AppliedCount> {
  const batches = batchesToSend();
  try {
    for (const lines of batches) {
      const retryKey = useCountDraft.getState().retryKey ?? randomId();
      useCountDraft.setState({ retryKey });
      recordBatch(await sendLines(lines, retryKey), lines !== batches.at(-1));
    }
  } catch (error) {
    if (isFinalRefusal(error)) useCountDraft.setState({ retryKey: null });
    throw error;
  } finally {
    refresh('stock');
  }

  const { applied } = useCountDraft.getState();
  const { scope, products } = useCountSheet.getState();
  const stale = new Set(applied.staleIds);
  if (stale.size === 0) endCount();
  else
    startCount(
      scope,
      products.filter(([id]) => stale.has(id)),
      true,
    );
  return applied;
}
