import { setTimeout as sleep } from 'node:timers/promises';
import type { AdjustmentKind, NewProduct, VendorProduct } from '@marketplace/contract';
import { figures } from './ledger';
import type { Market } from './market';

/** A store with one product, a customer, and short words for what happens to its stock. */
export async function openShop(market: Market, details: Partial<NewProduct> = {}) {
  const [vendor, customer] = await Promise.all([market.vendor(), market.customer()]);
  const product = await market.product(vendor, details);
  const productId = product.id;
  return {
    vendor,
    customer,
    product,
    productId,
    figures: (of: VendorProduct = product) => figures(vendor, of),
    order: (qty: number) => market.order(customer, [[product, qty]]),
    adjust: (kind: AdjustmentKind, delta: number) =>
      vendor.attempt('POST /stock-moves', { body: { kind, lines: [{ productId, delta }] } }),
    setTo: (setOnHand: number, seenOnHand: number) =>
      vendor.attempt('POST /stock-moves', {
        body: { kind: 'correction', lines: [{ productId, setOnHand, seenOnHand }] },
      }),
    undo: (id: string) => vendor.attempt('POST /stock-batches/:id/undo', { params: { id } }),
    count: (counted: number, countedAt: string, dryRun = false) =>
      vendor.call('POST /stock-counts', {
        body: { sentAt: now(), dryRun, lines: [{ productId, counted, countedAt }] },
      }),
    moves: async () => (await vendor.call('GET /stock-moves', { query: { productId } })).items,
  };
}

export const now = (): string => new Date().toISOString();

/** The present, kept clear of the moves that follow: the server's estimate of it runs a little late. */
export async function aMoment(): Promise<string> {
  const moment = now();
  await sleep(400);
  return moment;
}
