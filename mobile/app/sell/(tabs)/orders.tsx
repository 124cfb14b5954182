import { vendorTabs } from '@marketplace/contract/order-flow';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, PagedList, Screen, SegmentedControl } from '@/components/kit';
import { OrderRow } from '@/components/orders/OrderRow';
import { useApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function SalesRoute(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = vendorTabs.find((known) => known === params.tab) ?? 'new';
  const orders = useApiList('GET /orders', { query: { tab } });
  const header = (
    <Header title={t('orders.title')} subtitle={t('orders.vendor.subtitle')}>
      <SegmentedControl
        label={t('orders.title')}
        options={vendorTabs.map((value) => ({ value, label: t(`orders.vendor.tabs.${value}`) }))}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
    </Header>
  );
  return (
    <Screen background="canvas" header={header}>
      <PagedList
        key={tab}
        query={orders}
        gap={8}
        keyOf={({ id }) => id}
        renderItem={(order) => <OrderRow order={order} />}
        empty={{
          icon: 'receipt-outline',
          title: t('orders.empty'),
          message: t(`orders.vendor.empty.${tab}`),
        }}
      />
    </Screen>
  );
}
