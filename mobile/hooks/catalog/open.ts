import type { Product, Store } from '@marketplace/contract';
import { router } from 'expo-router';

import { queryClient, queryKeyOf, type ReadKey } from '@/lib/query/client';

/** A page shows the list's copy at once, also offline, while it fetches its own. */
function handOver(key: ReadKey, record: { id: string }): void {
  queryClient.setQueryData(queryKeyOf(key, { params: { id: record.id } }), record);
}

export function openProduct(product: Product): void {
  handOver('GET /products/:id', product);
  router.navigate(`/shop/product/${product.id}`);
}

export function openStore(store: Store): void {
  handOver('GET /stores/:id', store);
  router.navigate(`/shop/store/${store.id}`);
}
