export const orderMoveKinds = ['ordered', 'picked_up', 'released', 'came_back'] as const;

/** The reasons that a vendor can give for a change by hand. */
export const adjustmentKinds = [
  'received',
  'returned',
  'sold_in_shop',
  'damaged',
  'expired',
  'lost',
  'correction',
] as const;
export type AdjustmentKind = (typeof adjustmentKinds)[number];

export const moveKinds = [
  ...orderMoveKinds,
  ...adjustmentKinds,
  'opening',
  'count',
  'import',
  'undo',
] as const;
export type MoveKind = (typeof moveKinds)[number];

export const lossKinds = ['damaged', 'expired', 'lost'] as const;

const DIRECTION: Record<AdjustmentKind, -1 | 0 | 1> = {
  received: 1,
  returned: 1,
  sold_in_shop: -1,
  damaged: -1,
  expired: -1,
  lost: -1,
  correction: 0,
};

/** Breakage cannot add stock, nor a delivery remove it. A correction goes either way. */
export function kindAllows(kind: AdjustmentKind, onHandDelta: number): boolean {
  return DIRECTION[kind] * onHandDelta >= 0;
}

export function forSale(onHand: number, committed: number): number {
  return Math.max(0, onHand - committed);
}

export function shortBy(onHand: number, committed: number): number {
  return Math.max(0, committed - onHand);
}

export const stockLevels = ['low', 'out', 'short'] as const;
export type StockLevel = (typeof stockLevels)[number];

export const forecast = { windowDays: 28, minHistoryDays: 7, coverDays: 7 } as const;
