import type { Page, StockMove, VendorProduct } from '@marketplace/contract';
import { type InfiniteData, notifyManager, type Query } from '@tanstack/react-query';

import { figuresOf } from '../stock/figures';
import { queryClient } from './client';
import { refresh } from './refresh';

type Cached = VendorProduct | Page<VendorProduct> | InfiniteData<Page<VendorProduct>>;

const predicate = ({ queryKey, state }: Query): boolean =>
  String(queryKey[0]).startsWith('GET /vendor/products') && state.data !== undefined;

/** Puts saved moves' figures on every cached product. Resolves once the screens have them. */
export async function showSavedMoves(moves: StockMove[]): Promise<void> {
  const saved = new Map(moves.map((move) => [move.productId, move]));
  const onProduct = (product: VendorProduct): VendorProduct => {
    const move = saved.get(product.id);
    return move ? { ...product, ...figuresOf(move.onHandAfter, move.committedAfter) } : product;
  };
  const onPage = (page: Page<VendorProduct>): Page<VendorProduct> => ({
    ...page,
    items: page.items.map(onProduct),
  });

  // A read that is under way may have been answered before the save.
  await queryClient.cancelQueries({ predicate });
  queryClient.setQueriesData<Cached>({ predicate }, (data) => {
    if (!data) return data;
    if ('pages' in data) return { ...data, pages: data.pages.map(onPage) };
    return 'items' in data ? onPage(data) : onProduct(data);
  });
  refresh('stock');
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}
