import type { CheckoutProblem, OrderItem, Product } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

import { t } from '../text';
import { type CartLine, qtyOf, type Refusal, withProduct } from './lines';

type FormatMoney = (minor: number) => string;

export function refusalText(refusal: Refusal, { name, storeName, stock }: Product): string {
  const { lineQty, cartLines } = limits;
  return t(`cart.refusals.${refusal}`, { name, storeName, stock, lineQty, cartLines });
}

function priceText(name: string, oldPrice: number, price: number, format: FormatMoney): string {
  return t('cart.changes.price', { name, oldPrice: format(oldPrice), price: format(price) });
}

function problemText(
  { productId, price, message }: CheckoutProblem,
  lines: CartLine[],
  format: FormatMoney,
): string {
  const line = lines.find((sent) => sent.productId === productId);
  if (!line || price === undefined || price === line.priceSnapshot) return message;
  return priceText(line.name, line.priceSnapshot, price, format);
}

/** `lines` are those that the refused checkout sent. A closed store is named once, not for each. */
export function problemTexts(
  problems: CheckoutProblem[],
  lines: CartLine[],
  format: FormatMoney,
): string[] {
  return [...new Set(problems.map((problem) => problemText(problem, lines, format)))];
}

/** Puts a past order's items in the cart at today's prices and stock, and says what differs. */
export function refill(
  cart: CartLine[],
  items: OrderItem[],
  products: Product[],
  format: FormatMoney,
): { lines: CartLine[]; changes: string[] } {
  let lines = cart;
  const changes = new Set<string>();
  for (const item of items) {
    const product = products.find(({ id }) => id === item.productId);
    if (!product) {
      changes.add(t('cart.changes.gone', { name: item.name }));
      continue;
    }
    // Asking twice does not double the order.
    const result = withProduct(lines, product, Math.max(item.qty, qtyOf(lines, product.id)));
    if (result.refusal) changes.add(refusalText(result.refusal, product));
    if (result.lines !== lines && product.price !== item.price) {
      changes.add(priceText(product.name, item.price, product.price, format));
    }
    lines = result.lines;
  }
  return { lines, changes: [...changes] };
}
