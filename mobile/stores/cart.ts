import type { PayMethod, Product } from '@marketplace/contract';

import { refusalText } from '@/lib/cart/changes';
import { type CartLine, qtyOf, withLineBack, withProduct, withQty } from '@/lib/cart/lines';
import { t } from '@/lib/text';

import { showToast } from './overlays';
import { createUserStore } from './user-store';

/** A checkout that was sent, and whose outcome is not known yet. */
export interface CheckoutAttempt {
  retryKey: string;
  startedAt: number;
  addressId: string;
  payMethod: PayMethod;
  notes: string;
  lines: CartLine[];
}

interface Cart {
  lines: CartLine[];
  /** The delivery notes, kept while the customer moves between screens. */
  notes: string;
  /** What "Order again" found different, until the customer has read it. */
  changes: string[];
  attempt: CheckoutAttempt | null;
}

export const useCartStore = createUserStore<Cart>({ name: 'cart', version: 1 }, () => ({
  lines: [],
  notes: '',
  changes: [],
  attempt: null,
}));

export function changeLines(change: (lines: CartLine[]) => CartLine[]): void {
  useCartStore.setState(({ lines }) => ({ lines: change(lines) }));
}

/** True when all of it was added. Otherwise the customer is told why not. */
export function addToCart(product: Product, qty: number): boolean {
  const cart = useCartStore.getState().lines;
  const { lines, refusal } = withProduct(cart, product, qtyOf(cart, product.id) + qty);
  useCartStore.setState({ lines });
  if (refusal) showToast({ tone: 'danger', message: refusalText(refusal, product) });
  return !refusal;
}

export function setLineQty(productId: string, qty: number): void {
  changeLines((lines) => withQty(lines, productId, qty));
}

export function removeLine(line: CartLine): void {
  const index = useCartStore.getState().lines.indexOf(line);
  setLineQty(line.productId, 0);
  showToast({
    message: t('cart.removed', { name: line.name }),
    action: {
      label: t('common.undo'),
      onPress: () => changeLines((lines) => withLineBack(lines, line, index)),
    },
  });
}
