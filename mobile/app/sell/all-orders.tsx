import type { ReactElement } from 'react';

import { Header, Heading, PagedList, Screen } from '@/components/kit';
import { OrderRow } from '@/components/orders/OrderRow';
import { useApiList } from '@/hooks/use-api-query';
import { useDates } from '@/hooks/use-dates';
import { useNow } from '@/hooks/use-now';
import { t } from '@/lib/text';

const MINUTE_MS = 60_000;

/** Every order whatever its status, day by day, so today's are together at the top. */
export default function AllOrders(): ReactElement {
  const orders = useApiList('GET /orders');
  const { date } = useDates();
  const today = date(useNow(MINUTE_MS));
  return (
    <Screen background="canvas" header={<Header title={t('dashboard.allOrders')} back="/sell" />}>
      <PagedList
        query={orders}
        gap={8}
        keyOf={({ id }) => id}
        empty={{ icon: 'receipt-outline', title: t('orders.empty') }}
        renderItem={(order, index) => {
          const day = date(order.createdAt);
          const above = orders.items[index - 1];
          return (
            <>
              {(!above || date(above.createdAt) !== day) && (
                <Heading className={above ? 'mb-2 mt-3' : 'mb-2'}>
                  {day === today ? t('dashboard.today') : day}
                </Heading>
              )}
              <OrderRow order={order} />
            </>
          );
        }}
      />
    </Screen>
  );
}
