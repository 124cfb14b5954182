import { t } from '@/lib/text';

import { useCountDraft } from './count-draft';
import { useDeliveryDraft } from './delivery-draft';
import { useQuickMoves } from './quick-moves';

/** The stock work that only this device has, in words. */
export function unsavedStockWork(): string[] {
  const amounts = [
    ['taps', useQuickMoves.getState().waiting.length],
    ['delivery', useDeliveryDraft.getState().lines.length],
    ['count', Object.keys(useCountDraft.getState().counts).length],
  ] as const;
  return amounts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`account.unsaved.${kind}`, { count }));
}
