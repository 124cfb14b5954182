import type { VendorProduct } from '@marketplace/contract';
import { shortBy, type StockLevel } from '@marketplace/contract/stock-rules';
import type { ReactElement } from 'react';

import { StatePill, type Tone } from '@/components/kit';
import { levelOf } from '@/lib/stock/figures';
import { t } from '@/lib/text';

export const LEVEL_TONES = {
  low: 'waiting',
  out: 'danger',
  short: 'warning',
} as const satisfies Record<StockLevel, Tone>;

/** Nothing for a product that is on sale and well stocked. */
export function LevelPill({ product }: { product: VendorProduct }): ReactElement | null {
  const level = levelOf(product);
  if (level === 'short') {
    const units = shortBy(product.onHand, product.committed);
    return <StatePill tone={LEVEL_TONES.short} label={t('stock.shortBy', { units })} />;
  }
  if (level) return <StatePill tone={LEVEL_TONES[level]} label={t(`stock.levels.${level}`)} />;
  if (product.archived) return <StatePill tone="neutral" label={t('products.states.archived')} />;
  return product.active ? null : <StatePill tone="neutral" label={t('products.states.inactive')} />;
}
