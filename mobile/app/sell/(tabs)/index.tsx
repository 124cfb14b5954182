import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Header, QueryView, Screen, ScrollArea } from '@/components/kit';
import { DashboardFigures } from '@/components/vendor/dashboard/DashboardFigures';
import { LatestOrders } from '@/components/vendor/dashboard/LatestOrders';
import { LowStockPanel } from '@/components/vendor/dashboard/LowStockPanel';
import { StoreNotices } from '@/components/vendor/dashboard/StoreNotices';
import { useApiQuery } from '@/hooks/use-api-query';
import { queryClient } from '@/lib/query/client';
import { t } from '@/lib/text';

export default function Dashboard(): ReactElement {
  const figures = useApiQuery('GET /vendor/dashboard');
  const storeName = useApiQuery('GET /vendor/store').data?.storeName;
  const toStock = (
    <Button
      size="small"
      variant="outline"
      icon="layers-outline"
      label={t('stock.title')}
      onPress={() => router.navigate('/sell/stock')}
    />
  );
  return (
    <Screen header={<Header title={t('dashboard.title')} subtitle={storeName} action={toStock} />}>
      <QueryView query={figures}>
        {(loaded) => (
          <ScrollArea onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
            <StoreNotices />
            <DashboardFigures figures={loaded} />
            <LatestOrders />
            <LowStockPanel />
          </ScrollArea>
        )}
      </QueryView>
    </Screen>
  );
}
