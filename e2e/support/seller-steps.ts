import type { VendorProduct } from '@marketplace/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Vendor } from '../../test-support/fixtures';

type Figures = [onHand: number, committed: number, stock: number];

/** The part of a stock row that opens the adjustment sheet. */
export const stockRow = (page: Page, name: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${name}: .* for sale`) });

export async function expectRow(page: Page, name: string, figures: Figures): Promise<void> {
  const [onHand, committed, stock] = figures;
  await expect(stockRow(page, name)).toHaveAccessibleName(
    `${name}: ${stock} for sale, ${onHand} on hand, ${committed} in orders`,
  );
}

export async function expectSaved(
  vendor: Vendor,
  { id }: VendorProduct,
  figures: Figures,
): Promise<void> {
  const read = async (): Promise<Figures> => {
    const saved = await vendor.call('GET /vendor/products/:id', { params: { id } });
    return [saved.onHand, saved.committed, saved.stock];
  };
  await expect.poll(read).toEqual(figures);
}

/** Oldest first, as "kind change-on-hand". */
export async function ledgerOf(vendor: Vendor, { id }: VendorProduct): Promise<string[]> {
  const { items } = await vendor.call('GET /stock-moves', { query: { productId: id, limit: 100 } });
  return items.map((move) => `${move.kind} ${move.onHandDelta}`).reverse();
}

/** As a keyboard scanner does it: into whatever has the focus, then Enter. */
export async function scan(page: Page, ...codes: string[]): Promise<void> {
  await page.getByRole('searchbox').focus();
  for (const code of codes) {
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
  }
}

/** The server gets and saves these requests, but its replies are lost. Gives a way to stop. */
export async function loseReplies(page: Page, path: string): Promise<() => Promise<void>> {
  await page.route(`**${path}`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  return () => page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** A wholesaler's catalogue, named "Item 00001" and up, with 20 of each. */
export function bulkProductsSql(vendor: Vendor, count: number): string {
  return `
    INSERT INTO products (vendor_id, category_id, price, name, name_key, sku, sku_key, words)
    SELECT '${vendor.id}', 'other', 100, 'Item ' || n, 'item ' || n, 'W' || n, 'w' || n, ''
    FROM generate_series(1, ${count}) AS i, lpad(i::text, 5, '0') AS n;
    INSERT INTO stock_moves (product_id, kind, on_hand_delta)
    SELECT id, 'opening', 20 FROM products WHERE vendor_id = '${vendor.id}'`;
}
