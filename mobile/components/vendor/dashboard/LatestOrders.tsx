import type { ReactElement } from 'react';

import { OrderRow } from '@/components/orders/OrderRow';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { DashboardPanel } from './DashboardPanel';

export function LatestOrders(): ReactElement {
  const orders = useApiQuery('GET /orders', { query: { limit: 3 } });
  return (
    <DashboardPanel
      title={t('dashboard.latestOrders')}
      query={orders}
      renderItem={(order) => <OrderRow key={order.id} order={order} />}
      empty={t('orders.empty')}
      all={{ href: '/sell/all-orders', spokenLabel: t('dashboard.seeAllOrders') }}
    />
  );
}
