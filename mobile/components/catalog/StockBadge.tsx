import type { Product } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { StatePill } from '@/components/kit';
import { t } from '@/lib/text';

/** Shows nothing while there is plenty to buy. */
export function StockBadge({
  product: { stock, storeOpen },
}: {
  product: Pick<Product, 'stock' | 'storeOpen'>;
}): ReactElement | null {
  if (stock === 0) return <StatePill tone="danger" label={t('catalog.outOfStock')} />;
  if (!storeOpen) return <StatePill tone="neutral" label={t('catalog.storeClosed')} />;
  if (stock > limits.fewLeft) return null;
  return <StatePill tone="warning" label={t('catalog.onlyLeft', { count: stock })} />;
}
