import type { OrderItem } from '@marketplace/contract';

import { t } from '@/lib/text';

export function orderName(number: number): string {
  return t('orders.numbered', { number: String(number) });
}

export function countUnits(items: OrderItem[]): number {
  return items.reduce((sum, { qty }) => sum + qty, 0);
}

/** "#1042 · 3 items" */
export function orderSummary(number: number, count: number): string {
  return t('orders.summary', { number: String(number), items: t('common.items', { count }) });
}
