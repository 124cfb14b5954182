import type { Order } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { ApiError } from '@/lib/api';
import { problemTexts } from '@/lib/cart/changes';
import type { CartLine } from '@/lib/cart/lines';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';
import { type CheckoutAttempt, useCartStore } from '@/stores/cart';
import { type CheckoutChoices, placeOrder } from '@/stores/checkout';
import { showToast } from '@/stores/overlays';

import { useMoney } from '../use-money';

export interface CheckoutFlow {
  place: (choices: CheckoutChoices) => void;
  /** The choices of the last try. */
  tried: CheckoutChoices | undefined;
  busy: boolean;
  placed: boolean;
  /** An earlier try that must be settled before anything else is ordered. */
  unsettled: CheckoutAttempt | null;
  /** What the server found changed. The cart is already mended. */
  problems: string[];
  /** Any other failure. */
  error: ApiError | null;
  dismissProblems: () => void;
}

interface Try {
  choices: CheckoutChoices;
  lines: CartLine[];
  repeated: boolean;
}

function announce(orders: Order[]): void {
  const unpaid = orders.some((order) => order.payBy !== null);
  showToast({
    tone: unpaid ? 'neutral' : 'success',
    message: t(unpaid ? 'cart.checkout.payNext' : 'cart.checkout.placed', { count: orders.length }),
  });
}

function showOrders([first, ...others]: Order[]): void {
  openShopTab('/shop/orders');
  if (first && others.length === 0) router.navigate(`/shop/order/${first.id}`);
}

export function useCheckout(): CheckoutFlow {
  const { format } = useMoney();
  const attempt = useCartStore((cart) => cart.attempt);
  const { mutate, reset, variables, error, isPending, isSuccess } = useMutation({
    mutationFn: ({ choices }: Try) => placeOrder(choices),
    onSuccess: announce,
  });
  const problems = error?.details.problems ?? [];
  const onFirstTry = isPending && !variables.repeated;

  return {
    place: (choices) => {
      const { attempt: earlier, lines } = useCartStore.getState();
      // Passed here, `onSuccess` moves on only if the customer is still on this screen.
      mutate(
        { choices, lines: earlier?.lines ?? lines, repeated: earlier !== null },
        { onSuccess: showOrders },
      );
    },
    tried: variables?.choices,
    busy: isPending,
    placed: isSuccess,
    unsettled: onFirstTry ? null : attempt,
    problems: problemTexts(problems, variables?.lines ?? [], format),
    error: problems.length > 0 ? null : error,
    dismissProblems: reset,
  };
}
