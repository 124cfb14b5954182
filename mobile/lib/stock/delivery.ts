import type { Adjustment } from '@marketplace/contract';
import { amount } from '@marketplace/contract/fields';
import * as z from 'zod';

import { typedFigure, typedMoney, typedUnits } from './typed-values';

/** A line of a delivery, with its figures as they were typed. */
export interface DeliveryLine {
  productId: string;
  name: string;
  code: string | null;
  /** What the product cost last time, which stands if no cost is typed. */
  lastCost: number | null;
  quantity: string;
  cost: string;
}

export const typedCost = (currency: string): z.ZodType<number | null, string> =>
  typedMoney(currency, amount.nullable());

export function unitsIn(lines: DeliveryLine[]): number {
  return lines.reduce((sum, line) => sum + (typedFigure.safeParse(line.quantity).data ?? 0), 0);
}

/** What to send, or the first line that has a mistake in it. */
export function readDelivery(
  { lines, reference }: { lines: DeliveryLine[]; reference: string },
  currency: string,
): { body: Adjustment } | { mistakeIn: DeliveryLine } {
  const typedLine = z.object({
    productId: z.string(),
    quantity: typedUnits,
    cost: typedCost(currency),
  });
  const read: Adjustment['lines'] = [];
  for (const line of lines) {
    const { data } = typedLine.safeParse(line);
    if (!data) return { mistakeIn: line };
    read.push({ productId: data.productId, delta: data.quantity, cost: data.cost });
  }
  return { body: { kind: 'received', note: reference.trim() || undefined, lines: read } };
}
