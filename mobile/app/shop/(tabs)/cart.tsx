import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CartFooter } from '@/components/cart/CartFooter';
import { CartHeader } from '@/components/cart/CartHeader';
import { CartNotices } from '@/components/cart/CartNotices';
import { CartStoreGroup } from '@/components/cart/CartStoreGroup';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { Screen, VirtualList } from '@/components/kit';
import { useCartAvailability } from '@/hooks/cart/use-cart-availability';
import { storesIn } from '@/lib/cart/lines';
import { useCartStore } from '@/stores/cart';

/** Each part follows the cart by itself, so a tap draws one store's card and the totals. */
export default function CartRoute(): ReactElement {
  const stores = useCartStore(useShallow((cart) => storesIn(cart.lines)));
  const refresh = useCartAvailability();
  return (
    <Screen background="canvas" header={<CartHeader />} footer={<CartFooter />}>
      <VirtualList
        items={[...stores]}
        keyOf={([vendorId]) => vendorId}
        renderItem={([vendorId, name]) => <CartStoreGroup vendorId={vendorId} storeName={name} />}
        header={<CartNotices />}
        empty={<EmptyCart />}
        firstRows={3}
        paddingVertical={8}
        paddingHorizontal={16}
        background="canvas"
        onRefresh={refresh}
      />
    </Screen>
  );
}
