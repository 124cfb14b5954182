import { nextStatuses } from '@marketplace/contract/order-flow';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, QueryView, ScrollScreen } from '@/components/kit';
import { orderName } from '@/components/orders/order-text';
import { VendorActions } from '@/components/orders/VendorActions';
import { VendorOrder } from '@/components/orders/VendorOrder';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function SaleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /orders/:id', { params: { id } });
  const order = query.data;
  const canAct = order && nextStatuses(order.status, 'vendor').length > 0;
  return (
    <ScrollScreen
      className=""
      onRefresh={query.refetch}
      header={
        <Header back="/sell/orders" title={order ? orderName(order.number) : t('orders.order')} />
      }
      footer={canAct && <VendorActions order={order} />}
    >
      <QueryView query={query}>{(loaded) => <VendorOrder order={loaded} />}</QueryView>
    </ScrollScreen>
  );
}
