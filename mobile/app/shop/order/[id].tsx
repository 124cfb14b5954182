import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, QueryView, ScrollScreen } from '@/components/kit';
import { CancelOrderButton, OrderAgainButton } from '@/components/orders/CustomerActions';
import { CustomerOrder } from '@/components/orders/CustomerOrder';
import { orderName } from '@/components/orders/order-text';
import { useApiQuery } from '@/hooks/use-api-query';
import { hasEnded } from '@/lib/order-progress';
import { t } from '@/lib/text';

export default function PurchaseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /orders/:id', { params: { id } });
  const order = query.data;
  return (
    <ScrollScreen
      className=""
      onRefresh={query.refetch}
      header={
        <Header
          strip
          back="/shop/orders"
          title={order ? orderName(order.number) : t('orders.order')}
          subtitle={order?.storeName}
          action={order && <CancelOrderButton order={order} />}
        />
      }
      footer={order && hasEnded(order) && <OrderAgainButton order={order} />}
    >
      <QueryView query={query}>{(loaded) => <CustomerOrder order={loaded} />}</QueryView>
    </ScrollScreen>
  );
}
