import { wholeNumber } from '@marketplace/contract/fields';
import { limits } from '@marketplace/contract/limits';
import { parseMoney, toMajorText } from '@marketplace/contract/money';
import * as z from 'zod';

import { t } from '../text';

/** Only plain digits count, so "1.5" and "1e3" are refused and never read as another figure. */
function typedQuantity(least: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, t('stock.wholeNumber'))
    .transform((digits) => Math.min(Number(digits), Number.MAX_SAFE_INTEGER))
    .pipe(wholeNumber(least, limits.quantity));
}

/** What is on a shelf, which may be nothing. */
export const typedFigure = typedQuantity(0);
/** How many came in or went out. */
export const typedUnits = typedQuantity(1);

/** Reads money into minor units, and a blank into null, then applies the contract's rule. */
export function typedMoney<Output extends number | null>(
  currency: string,
  rule: z.ZodType<Output, number | null>,
): z.ZodType<Output, string> {
  return z
    .string()
    .trim()
    .refine(
      (typed) => typed === '' || parseMoney(typed, currency) !== null,
      t('stock.notMoney', { example: toMajorText(450, currency) }),
    )
    .transform((typed) => (typed === '' ? null : parseMoney(typed, currency)))
    .pipe(rule);
}

export function problemWith(schema: z.ZodType<unknown, string>, typed: string): string | undefined {
  return schema.safeParse(typed).error?.issues[0]?.message;
}

/** One more or one fewer than what is typed, where a blank or a mistake counts as none. */
export function stepped(typed: string, step: 1 | -1): string {
  return String(Math.max(0, (typedFigure.safeParse(typed).data ?? 0) + step));
}
