import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '@/lib/api';
import { type CountReview, summariseCount } from '@/lib/stock/count-review';
import { t } from '@/lib/text';
import { type AppliedCount, useCountDraft } from '@/stores/count-draft';
import { applyCount, reviewCount } from '@/stores/count-sender';
import { showToast } from '@/stores/overlays';
import { useQuickMoves } from '@/stores/quick-moves';

import { useUndoBatch } from './use-undo-batch';

export interface CountReviewState {
  review: UseQueryResult<CountReview>;
  apply: UseMutationResult<AppliedCount, ApiError, void>;
  /** An earlier Apply got no answer, so the only way on is to apply again. */
  unsure: boolean;
  /** The review on screen is of the figures that would be applied. */
  current: boolean;
}

export function useCountReview(): CountReviewState {
  const revision = useCountDraft((draft) => draft.revision);
  const frozen = useCountDraft((draft) => draft.retryKey !== null);
  // Taps that are still on the phone would reach the server after the review, unseen by it.
  const tapsWaiting = useQuickMoves((state) => state.waiting.length > 0);
  const { offerUndo } = useUndoBatch();

  const apply = useMutation({
    mutationFn: applyCount,
    onSuccess: ({ batchIds: [batchId, ...more], products }) => {
      if (!batchId) return;
      const message = t('stock.review.applied', { count: products });
      if (more.length === 0) offerUndo(message, batchId);
      else showToast({ message, tone: 'success' });
    },
  });
  const review = useQuery({
    queryKey: ['POST /stock-counts', revision],
    queryFn: async () => summariseCount(await reviewCount()),
    enabled: !frozen && !tapsWaiting && !apply.isPending && !apply.isSuccess,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const current = review.isSuccess && !review.isPlaceholderData && review.data.lines.length > 0;
  return { review, apply, unsure: frozen && !apply.isPending, current };
}
