import type { VendorProduct } from '@marketplace/contract';
import { useState } from 'react';

import type { ApiError } from '@/lib/api';
import { showSavedMoves } from '@/lib/query/stock-figures';
import {
  type AdjustEntry,
  type AdjustMode,
  type AdjustPlan,
  planAdjustment,
  soldOutAdjustment,
} from '@/lib/stock/adjustment';
import { t } from '@/lib/text';

import { useApiAction } from '../use-api-action';
import { useUndoBatch } from './use-undo-batch';

export interface AdjustmentForm {
  entry: AdjustEntry;
  plan: AdjustPlan;
  /** Closing now would lose something that was typed. */
  typed: boolean;
  busy: boolean;
  error: ApiError | null;
  setMode: (mode: AdjustMode) => void;
  setQuantity: (quantity: string) => void;
  change: (changes: Partial<AdjustEntry>) => void;
  save: () => void;
  markSoldOut: () => void;
}

export function useAdjustment(product: VendorProduct, onSaved: () => void): AdjustmentForm {
  const { id, name, onHand } = product;
  const [entry, setEntry] = useState<AdjustEntry>({
    mode: 'add',
    quantity: '1',
    kind: null,
    note: '',
    seenOnHand: onHand,
  });
  const [quantityTyped, setQuantityTyped] = useState(false);
  const change = (changes: Partial<AdjustEntry>): void =>
    setEntry((before) => ({ ...before, ...changes }));

  const { offerUndo } = useUndoBatch();
  const action = useApiAction('POST /stock-moves', {
    onSuccess: async ({ batchId, moves }) => {
      await showSavedMoves(moves);
      onSaved();
      offerUndo(t('stock.adjust.saved', { name, stock: moves[0]?.stockAfter ?? 0 }), batchId);
    },
    onError: ({ code, details }) => {
      // The refusal shows the new figure, so the next save is made knowing it.
      if (code === 'stock_moved') change({ seenOnHand: details.onHand ?? onHand });
    },
  });
  const plan = planAdjustment(id, product, entry);

  return {
    entry,
    plan,
    typed: quantityTyped || entry.note.trim() !== '',
    busy: action.isPending,
    error: action.error,
    change,
    setMode: (mode) => {
      const usual = mode === 'set' ? String(onHand) : '1';
      change({ mode, seenOnHand: onHand, quantity: quantityTyped ? entry.quantity : usual });
    },
    setQuantity: (quantity) => {
      setQuantityTyped(true);
      change({ quantity, seenOnHand: onHand });
    },
    save: () => {
      if ('body' in plan.outcome && !action.isPending) action.mutate({ body: plan.outcome.body });
    },
    markSoldOut: () => action.mutate({ body: soldOutAdjustment(id, product) }),
  };
}
