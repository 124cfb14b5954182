import type { Order } from '@marketplace/contract';

import { t } from '@/lib/text';

export function orderName(number: number): string {
  return t('orders.numbered', { number: String(number) });
}

/** "#1042 · 3 items" */
export function orderSummary({ number, items }: Order): string {
  const count = items.reduce((sum, { qty }) => sum + qty, 0);
  return t('orders.summary', { number: String(number), items: t('common.items', { count }) });
}
