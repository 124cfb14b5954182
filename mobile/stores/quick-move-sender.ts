import type { VendorProduct } from '@marketplace/contract';
import { create } from 'zustand';

import { request } from '@/lib/api';
import { isOnline, onOnlineChange } from '@/lib/network';
import { refresh } from '@/lib/query/refresh';
import { showSavedMoves } from '@/lib/query/stock-figures';
import { randomId } from '@/lib/random-id';
import { figuresOf } from '@/lib/stock/figures';
import { t } from '@/lib/text';
import { isFinalRefusal, keyHasLapsed } from '@/lib/retries';

import {
  addQuickMove,
  changeQuickMove,
  figuresWithTaps,
  noteRefusal,
  type QuickMove,
  settleQuickMove,
  useQuickMoves,
} from './quick-moves';

/** Taps this close together are one line in the history. */
const RUN_GAP_MS = 500;
const RETRY_MS = 3000;

/** The move saved last, for as long as Undo is offered. */
export const useLastQuickMove = create<{ saved: (QuickMove & { batchId: string }) | null }>(() => ({
  saved: null,
}));

export function forgetLastQuickMove(): void {
  useLastQuickMove.setState({ saved: null });
}

let started = false;
let sending = false;
/** The retry key of the run that further taps may still join. */
let openRun: string | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function sendAfter(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    openRun = undefined;
    void sendWaiting();
  }, delayMs);
}

/** False when the outcome is unknown. The move then stays, to go again under the same key. */
async function deliver(move: QuickMove): Promise<boolean> {
  const { retryKey, productId, delta, sentAt = Date.now() } = move;
  if (keyHasLapsed(sentAt)) {
    settleQuickMove(move);
    noteRefusal(move, t('stock.tooOldToResend'));
    return true;
  }
  changeQuickMove(retryKey, { sentAt });
  try {
    const { batchId, moves } = await request('POST /stock-moves', {
      retryKey,
      body: { kind: delta > 0 ? 'received' : 'sold_in_shop', lines: [{ productId, delta }] },
    });
    await showSavedMoves(moves);
    const [saved] = moves;
    settleQuickMove(move, saved && figuresOf(saved.onHandAfter, saved.committedAfter));
    if (started) useLastQuickMove.setState({ saved: { ...move, batchId } });
    return true;
  } catch (error) {
    if (!started || !isFinalRefusal(error)) return false;
    settleQuickMove(move, { onHand: error.details.onHand });
    noteRefusal(move, error.message);
    refresh('stock');
    return true;
  }
}

async function sendWaiting(): Promise<void> {
  if (sending) return;
  sending = true;
  while (started && isOnline()) {
    const [move] = useQuickMoves.getState().waiting;
    if (!move || move.retryKey === openRun) break;
    if (!(await deliver(move))) {
      sendAfter(RETRY_MS);
      break;
    }
  }
  sending = false;
}

/** Plus receives one, and minus sells one in the shop. It shows at once and is saved in turn. */
export function tapStock(product: VendorProduct, step: 1 | -1): void {
  const state = useQuickMoves.getState();
  if (figuresWithTaps(state, product).onHand + step < 0) return;
  const last = state.waiting.at(-1);
  // Another browser tab may have sent the run already.
  const open = last && last.retryKey === openRun && !last.sentAt;
  if (open && last.productId === product.id && last.delta * step > 0) {
    changeQuickMove(last.retryKey, { delta: last.delta + step });
  } else {
    openRun = randomId();
    const { id: productId, name } = product;
    addQuickMove({ retryKey: openRun, productId, name, delta: step }, product);
  }
  forgetLastQuickMove();
  sendAfter(RUN_GAP_MS);
}

/** Sends taps, those from before a restart too, until the function it returns is called. */
export function startQuickMoves(): () => void {
  started = true;
  const stopListening = onOnlineChange(() => void sendWaiting());
  void sendWaiting();
  return () => {
    started = false;
    openRun = undefined;
    clearTimeout(timer);
    stopListening();
    forgetLastQuickMove();
  };
}
