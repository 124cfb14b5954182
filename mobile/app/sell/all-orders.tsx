import type { ReactElement } from 'react';

import { Header, PagedList, Screen } from '@/components/kit';
import { OrderRow } from '@/components/orders/OrderRow';
import { DayHeading } from '@/components/vendor/DayHeading';
import { useApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

/** Every order whatever its status, day by day, so today's are together at the top. */
export default function AllOrders(): ReactElement {
  const orders = useApiList('GET /orders');
  return (
    <Screen background="canvas" header={<Header title={t('dashboard.allOrders')} back="/sell" />}>
      <PagedList
        query={orders}
        gap={8}
        keyOf={({ id }) => id}
        empty={{ icon: 'receipt-outline', title: t('orders.empty') }}
        renderItem={(order, index) => (
          <>
            <DayHeading at={order.createdAt} above={orders.items[index - 1]?.createdAt} />
            <OrderRow order={order} />
          </>
        )}
      />
    </Screen>
  );
}
