import { limits } from '@marketplace/contract/limits';
import { useEffect } from 'react';

import { withAvailability } from '@/lib/cart/lines';
import { changeLines, useCartStore } from '@/stores/cart';

import { useApiQuery } from '../use-api-query';
import { useScreenFocused } from '../use-screen-focused';

/** Keeps each line's stock current while the cart is on screen. Returns a way to ask again. */
export function useCartAvailability(): () => Promise<unknown> {
  const ids = useCartStore(({ lines }) => lines.map((line) => line.productId).join(','));
  const { data, fetchStatus, isSuccess, refetch } = useApiQuery(
    'GET /products',
    { query: { ids, limit: limits.cartLines } },
    { enabled: ids !== '' },
  );
  const focused = useScreenFocused();
  // A cached answer may be older than what the lines already know.
  const fresh = focused && isSuccess && fetchStatus === 'idle' ? data : undefined;

  useEffect(() => {
    if (fresh) changeLines((lines) => withAvailability(lines, fresh.items));
  }, [fresh]);

  return async () => ids !== '' && refetch();
}
