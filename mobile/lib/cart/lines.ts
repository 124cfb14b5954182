import type { Checkout, CheckoutProblem, Product } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

/** A line keeps what the cart shows, so the cart is whole without a connection. */
export interface CartLine {
  productId: string;
  vendorId: string;
  qty: number;
  /** The price that the customer last saw. Checkout refuses any other. */
  priceSnapshot: number;
  name: string;
  storeName: string;
  photo: string | null;
  /** As last heard from the server. */
  stock: number;
  /** False once the store has closed or the product is withdrawn. */
  onSale: boolean;
}

interface StoreGroup {
  vendorId: string;
  storeName: string;
  lines: CartLine[];
  subtotal: number;
}

/** Why the cart took less than was asked. */
export type Refusal = 'closed' | 'soldOut' | 'stock' | 'lineLimit' | 'cartFull';

export const mostOf = (stock: number): number => Math.min(stock, limits.lineQty);

export const qtyOf = (lines: CartLine[], productId: string): number =>
  lines.find((line) => line.productId === productId)?.qty ?? 0;

export const unitCount = (lines: CartLine[]): number =>
  lines.reduce((sum, line) => sum + line.qty, 0);

export const subtotalOf = (lines: CartLine[]): number =>
  lines.reduce((sum, line) => sum + line.qty * line.priceSnapshot, 0);

/** Each store's name by its id, in the order that they came into the cart. */
export const storesIn = (lines: CartLine[]): Map<string, string> =>
  new Map(lines.map((line) => [line.vendorId, line.storeName]));

export const linesFrom = (lines: CartLine[], vendorId: string): CartLine[] =>
  lines.filter((line) => line.vendorId === vendorId);

export function groupByStore(lines: CartLine[]): StoreGroup[] {
  return [...storesIn(lines)].map(([vendorId, storeName]) => {
    const own = linesFrom(lines, vendorId);
    return { vendorId, storeName, lines: own, subtotal: subtotalOf(own) };
  });
}

export function totalsOf(
  lines: CartLine[],
  deliveryFee: number,
): { stores: number; subtotal: number; fees: number; total: number } {
  const stores = storesIn(lines).size;
  const subtotal = subtotalOf(lines);
  return { stores, subtotal, fees: stores * deliveryFee, total: subtotal + stores * deliveryFee };
}

type Revision = Partial<CartLine> | null;

/** A line left with no units goes. An untouched one stays the same object, and is not redrawn. */
function revise(lines: CartLine[], change: (line: CartLine) => Revision): CartLine[] {
  return lines
    .map((line) => {
      const changes = change(line);
      return changes ? { ...line, ...changes } : line;
    })
    .filter((line) => line.qty > 0);
}

/** Holds `qty` of the product at its present price, or as many as the limits allow. */
export function withProduct(
  lines: CartLine[],
  product: Product,
  qty: number,
): { lines: CartLine[]; refusal?: Refusal } {
  const { id: productId, vendorId, name, storeName, stock } = product;
  const isNew = qtyOf(lines, productId) === 0;
  if (!product.storeOpen) return { lines, refusal: 'closed' };
  if (stock === 0) return { lines, refusal: 'soldOut' };
  if (isNew && lines.length >= limits.cartLines) return { lines, refusal: 'cartFull' };

  const line: CartLine = {
    productId,
    vendorId,
    qty: Math.min(qty, mostOf(stock)),
    priceSnapshot: product.price,
    name,
    storeName,
    photo: product.photos[0] ?? null,
    stock,
    onSale: true,
  };
  const limit = stock < limits.lineQty ? 'stock' : 'lineLimit';
  return {
    lines: isNew
      ? [...lines, line]
      : lines.map((old) => (old.productId === productId ? line : old)),
    refusal: line.qty < qty ? limit : undefined,
  };
}

export function withQty(lines: CartLine[], productId: string, qty: number): CartLine[] {
  return revise(lines, (line) =>
    line.productId === productId ? { qty: Math.min(qty, mostOf(line.stock)) } : null,
  );
}

/** Undoes a removal, unless the product or a full cart has taken the place meanwhile. */
export function withLineBack(lines: CartLine[], line: CartLine, index: number): CartLine[] {
  if (qtyOf(lines, line.productId) > 0 || lines.length >= limits.cartLines) return lines;
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

/** Notes what can be had now. Quantities and prices change only where the customer is told. */
export function withAvailability(lines: CartLine[], products: Product[]): CartLine[] {
  return revise(lines, (line) => {
    const product = products.find(({ id }) => id === line.productId);
    return product ? { stock: product.stock, onSale: product.storeOpen } : { onSale: false };
  });
}

function mendFor(line: CartLine, problem: CheckoutProblem): Revision {
  if (problem.productId !== line.productId) return null;
  if (problem.code === 'price_changed')
    return { priceSnapshot: problem.price ?? line.priceSnapshot };
  const stock = problem.code === 'out_of_stock' ? (problem.available ?? 0) : 0;
  return { stock, qty: Math.min(line.qty, stock) };
}

/** The cart that the server would have accepted. */
export function mended(lines: CartLine[], problems: CheckoutProblem[]): CartLine[] {
  return problems.reduce((rest, problem) => revise(rest, (line) => mendFor(line, problem)), lines);
}

/** Takes out what was ordered, and keeps whatever was added since. */
export function withoutOrdered(lines: CartLine[], ordered: CartLine[]): CartLine[] {
  return revise(lines, (line) => ({ qty: line.qty - qtyOf(ordered, line.productId) }));
}

export function orderLines(lines: CartLine[]): Checkout['lines'] {
  return lines.map(({ productId, qty, priceSnapshot }) => ({
    productId,
    qty,
    price: priceSnapshot,
  }));
}
