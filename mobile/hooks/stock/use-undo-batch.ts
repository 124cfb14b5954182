import { showSavedMoves } from '@/lib/query/stock-figures';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { toastError, useApiAction } from '../use-api-action';

export interface UndoBatch {
  /** Says in a toast how it ended, also after its screen has closed. */
  undo: (batchId: string) => void;
  /** Announces a saved change, with a button that takes it back. */
  offerUndo: (message: string, batchId: string) => void;
}

export function useUndoBatch(): UndoBatch {
  const { mutate } = useApiAction('POST /stock-batches/:id/undo', {
    onSuccess: ({ moves }) => {
      showToast({ message: t('stock.undone'), tone: 'success' });
      void showSavedMoves(moves);
    },
    onError: toastError,
  });
  const undo = (id: string): void => mutate({ params: { id }, body: {} });
  return {
    undo,
    offerUndo: (message, batchId) =>
      showToast({
        message,
        tone: 'success',
        holdsNews: true,
        action: { label: t('common.undo'), onPress: () => undo(batchId) },
      }),
  };
}
