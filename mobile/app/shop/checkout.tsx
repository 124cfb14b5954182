import type { ReactElement } from 'react';

import { ChangesSheet } from '@/components/cart/ChangesSheet';
import { CheckoutForm } from '@/components/cart/CheckoutForm';
import { CheckoutFrame } from '@/components/cart/CheckoutFrame';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { UnsettledCheckout } from '@/components/cart/UnsettledCheckout';
import { LoadingState } from '@/components/kit';
import { useCheckout } from '@/hooks/cart/use-checkout';
import { useCartStore } from '@/stores/cart';

export default function CheckoutRoute(): ReactElement {
  const lines = useCartStore((cart) => cart.lines);
  const flow = useCheckout();
  return (
    <>
      {flow.unsettled ? (
        <UnsettledCheckout attempt={flow.unsettled} flow={flow} />
      ) : lines.length > 0 ? (
        <CheckoutForm lines={lines} flow={flow} />
      ) : (
        <CheckoutFrame>{flow.busy || flow.placed ? <LoadingState /> : <EmptyCart />}</CheckoutFrame>
      )}
      <ChangesSheet lines={lines} flow={flow} />
    </>
  );
}
