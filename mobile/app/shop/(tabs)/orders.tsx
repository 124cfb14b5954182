import type { ReactElement } from 'react';

import { Header, PagedList, Screen } from '@/components/kit';
import { PurchaseCard } from '@/components/orders/PurchaseCard';
import { useApiList } from '@/hooks/use-api-query';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';

export default function PurchasesRoute(): ReactElement {
  const orders = useApiList('GET /orders');
  return (
    <Screen background="canvas" header={<Header strip title={t('orders.title')} />}>
      <PagedList
        query={orders}
        keyOf={({ id }) => id}
        renderItem={(order) => <PurchaseCard order={order} />}
        empty={{
          icon: 'receipt-outline',
          title: t('orders.empty'),
          message: t('orders.emptyHint'),
          action: { label: t('cart.startShopping'), onPress: () => openShopTab('/shop') },
        }}
      />
    </Screen>
  );
}
