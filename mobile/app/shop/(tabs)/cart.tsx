import type { ReactElement } from 'react';

import { CartFooter } from '@/components/cart/CartFooter';
import { CartNotices } from '@/components/cart/CartNotices';
import { CartStoreGroup } from '@/components/cart/CartStoreGroup';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { Header, ScrollScreen } from '@/components/kit';
import { useCartAvailability } from '@/hooks/cart/use-cart-availability';
import { groupByStore, unitCount } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

export default function CartRoute(): ReactElement {
  const lines = useCartStore((cart) => cart.lines);
  const refresh = useCartAvailability();
  const count = unitCount(lines);
  const subtitle = count > 0 ? t('common.items', { count }) : undefined;
  return (
    <ScrollScreen
      background="canvas"
      header={<Header strip title={t('cart.title')} subtitle={subtitle} />}
      footer={<CartFooter lines={lines} />}
      onRefresh={refresh}
    >
      <CartNotices />
      {count === 0 && <EmptyCart />}
      {groupByStore(lines).map((group) => (
        <CartStoreGroup key={group.vendorId} group={group} />
      ))}
    </ScrollScreen>
  );
}
