import type { Order } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { useMutation } from '@tanstack/react-query';

import { request } from '@/lib/api';
import { refill } from '@/lib/cart/changes';
import { openShopTab } from '@/lib/shop-tabs';
import { useCartStore } from '@/stores/cart';
import { showToast } from '@/stores/overlays';

import { useMoney } from '../use-money';

type PastOrder = Pick<Order, 'items'>;

/** Refills the cart from a past order and opens it. The cart says what has changed. */
export function useOrderAgain(): { orderAgain: (order: PastOrder) => void; isPending: boolean } {
  const { format } = useMoney();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ items }: PastOrder) => {
      const ids = items.map((item) => item.productId).join(',');
      return request('GET /products', { query: { ids, limit: limits.cartLines } });
    },
    onSuccess: (products, { items }) => {
      useCartStore.setState(({ lines }) => refill(lines, items, products.items, format));
      openShopTab('/shop/cart');
    },
    onError: (error) => showToast({ tone: 'danger', message: error.message }),
  });
  return { orderAgain: mutate, isPending };
}
