import type { VendorProduct } from '@marketplace/contract';
import type { Site, Vendor } from '../../test-support/fixtures';

/** On hand, in orders, for sale. */
export async function figures(
  vendor: Vendor,
  { id }: Pick<VendorProduct, 'id'>,
): Promise<number[]> {
  const { onHand, committed, stock } = await vendor.call('GET /vendor/products/:id', {
    params: { id },
  });
  return [onHand, committed, stock];
}

/** Products whose figures differ from the sums of their moves or from their open orders. */
export function unbalancedProducts(site: Pick<Site, 'sql'>): Promise<unknown[]> {
  return site.sql(`
    SELECT id, name FROM products p
    WHERE (on_hand, committed, stock) <> (
        SELECT coalesce(sum(on_hand_delta), 0), coalesce(sum(committed_delta), 0),
          coalesce(sum(delta), 0)
        FROM stock_moves WHERE product_id = p.id)
      OR committed <> (
        SELECT coalesce(sum((item ->> 'qty')::int), 0) FROM orders, jsonb_array_elements(items) item
        WHERE vendor_id = p.vendor_id AND item ->> 'productId' = p.id::text
          AND status IN ('placed', 'accepted', 'preparing', 'ready'))`);
}
