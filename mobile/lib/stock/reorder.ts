import type { ReorderLine } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { forecast } from '@marketplace/contract/stock-rules';

import { request } from '../api';
import { t } from '../text';

export function forecastText({ soldPerDay, daysLeft, stock }: ReorderLine): string {
  if (soldPerDay === null) return t('stock.reorder.tooNew', { days: forecast.minHistoryDays });
  if (daysLeft === null) return t('stock.reorder.noSales', { days: forecast.windowDays });
  const pace = t('stock.reorder.pace', {
    perDay: Number(soldPerDay.toFixed(soldPerDay < 1 ? 2 : 1)),
  });
  if (stock === 0) return pace;
  const days = Math.floor(daysLeft);
  const lasts =
    days < 1 ? t('stock.reorder.lastsToday') : t('stock.reorder.daysLeft', { count: days });
  return `${pace} · ${lasts}`;
}

/** A line of the message for the supplier. */
export function orderLineText({ name, sku, suggested, stock }: ReorderLine): string {
  const product = sku ? `${name} (${sku})` : name;
  return suggested
    ? t('stock.reorder.line', { units: suggested, product })
    : t('stock.reorder.lineWithoutForecast', { product, stock });
}

export async function fetchWholeReorderList(): Promise<ReorderLine[]> {
  const lines: ReorderLine[] = [];
  let cursor: string | undefined;
  do {
    const page = await request('GET /vendor/reorder', {
      query: { limit: limits.maxPageSize, cursor },
    });
    lines.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return lines;
}
