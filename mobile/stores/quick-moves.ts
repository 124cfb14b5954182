import type { VendorProduct } from '@marketplace/contract';

import { type Figures, figuresOf } from '@/lib/stock/figures';

import { createUserStore } from './user-store';

/** A run of taps on one product's plus, or on its minus. */
export interface QuickMove {
  retryKey: string;
  productId: string;
  name: string;
  delta: number;
  /** When it first left the phone. From then on the server may have it. */
  sentAt?: number;
}

export interface QuickMoves {
  /** In the order tapped, which is the order sent. */
  waiting: QuickMove[];
  /**
   * The figures that a product's waiting moves add to. A fresh read cannot be used for that,
   * because it may or may not include the move that is on its way.
   */
  held: Record<string, Figures>;
  refused: (QuickMove & { reason: string })[];
}

export const useQuickMoves = createUserStore<QuickMoves>(
  { name: 'quick-moves', version: 1 },
  () => ({ waiting: [], held: {}, refused: [] }),
);

/** A product's figures, with the taps that the server has not confirmed yet. */
export function figuresWithTaps({ waiting, held }: QuickMoves, product: VendorProduct): Figures {
  const { onHand, committed } = held[product.id] ?? product;
  const taps = waiting.filter((move) => move.productId === product.id);
  const change = taps.reduce((sum, move) => sum + move.delta, 0);
  return figuresOf(Math.max(0, onHand + change), committed);
}

export function addQuickMove(move: QuickMove, { onHand, committed }: Figures): void {
  useQuickMoves.setState(({ waiting, held }) => ({
    waiting: [...waiting, move],
    held: { [move.productId]: figuresOf(onHand, committed), ...held },
  }));
}

export function changeQuickMove(retryKey: string, changes: Partial<QuickMove>): void {
  useQuickMoves.setState(({ waiting }) => ({
    waiting: waiting.map((move) => (move.retryKey === retryKey ? { ...move, ...changes } : move)),
  }));
}

/** Takes a move out of the queue. `known` is what the server said of the product's figures. */
export function settleQuickMove(move: QuickMove, known: Partial<Figures> = {}): void {
  useQuickMoves.setState((state) => {
    const waiting = state.waiting.filter(({ retryKey }) => retryKey !== move.retryKey);
    const { [move.productId]: before, ...held } = state.held;
    if (before && waiting.some(({ productId }) => productId === move.productId)) {
      const { onHand = before.onHand, committed = before.committed } = known;
      held[move.productId] = figuresOf(onHand, committed);
    }
    return { waiting, held };
  });
}

export function noteRefusal(move: QuickMove, reason: string): void {
  useQuickMoves.setState(({ refused }) => ({ refused: [...refused, { ...move, reason }] }));
}

export function dismissRefusal(): void {
  useQuickMoves.setState(({ refused }) => ({ refused: refused.slice(1) }));
}
