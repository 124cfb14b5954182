import type { VendorProduct } from '@marketplace/contract';

import { useApiQuery } from '../use-api-query';

/** Starts from a product that a list or a scan just gave, which is newer than any cached copy. */
export function useFreshProduct(seen: VendorProduct): VendorProduct {
  const read = useApiQuery('GET /vendor/products/:id', { params: { id: seen.id } });
  return read.isFetchedAfterMount && read.isSuccess ? read.data : seen;
}
