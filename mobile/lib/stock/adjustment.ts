import type { Adjustment } from '@marketplace/contract';
import {
  type AdjustmentKind,
  adjustmentKinds,
  kindAllows,
} from '@marketplace/contract/stock-rules';

import { t } from '../text';
import { type Figures, figuresOf } from './figures';
import { typedFigure, typedUnits } from './typed-values';

export const adjustModes = ['add', 'remove', 'set'] as const;
export type AdjustMode = (typeof adjustModes)[number];

/** What the vendor has entered in the adjustment sheet. */
export interface AdjustEntry {
  mode: AdjustMode;
  quantity: string;
  /** Null until one is picked. */
  kind: AdjustmentKind | null;
  note: string;
  /** On hand as it was shown when the quantity was typed. */
  seenOnHand: number;
}

export interface AdjustPlan {
  /** The reasons that fit the direction of the change, the usual one first. */
  reasons: AdjustmentKind[];
  kind: AdjustmentKind;
  /** Either what would be sent and its result, or what is wrong with the quantity. */
  outcome: { body: Adjustment; after: Figures } | { problem: string };
}

function reasonsFor(mode: AdjustMode, change: number): AdjustmentKind[] {
  const direction = { add: 1, remove: -1, set: change }[mode];
  const specific = adjustmentKinds.filter(
    (kind) => kind !== 'correction' && direction !== 0 && kindAllows(kind, direction),
  );
  return mode === 'set' ? ['correction', ...specific] : [...specific, 'correction'];
}

export function planAdjustment(productId: string, now: Figures, entry: AdjustEntry): AdjustPlan {
  const { mode, seenOnHand } = entry;
  const { data: quantity, error } = (mode === 'set' ? typedFigure : typedUnits).safeParse(
    entry.quantity,
  );
  const change =
    quantity === undefined
      ? 0
      : { add: quantity, remove: -quantity, set: quantity - now.onHand }[mode];
  const reasons = reasonsFor(mode, change);
  const kind = reasons.find((reason) => reason === entry.kind) ?? reasons[0] ?? 'correction';

  const problem =
    error?.issues[0]?.message ??
    (now.onHand + change < 0 ? t('stock.adjust.onlyOnHand', { onHand: now.onHand }) : undefined);
  if (problem) return { reasons, kind, outcome: { problem } };

  const line = mode === 'set' ? { setOnHand: quantity, seenOnHand } : { delta: change };
  const body = { kind, note: entry.note.trim() || undefined, lines: [{ productId, ...line }] };
  return { reasons, kind, outcome: { body, after: figuresOf(now.onHand + change, now.committed) } };
}

/** Leaves nothing for sale, and keeps what open orders hold. */
export function soldOutAdjustment(productId: string, { onHand, committed }: Figures): Adjustment {
  return {
    kind: 'correction',
    note: t('stock.adjust.soldOutNote'),
    lines: [{ productId, setOnHand: committed, seenOnHand: onHand }],
  };
}
