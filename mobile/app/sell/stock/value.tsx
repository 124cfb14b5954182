import type { ReactElement } from 'react';

import { Header, OfflineNotice, QueryView, Screen, ScrollArea } from '@/components/kit';
import { StockValue } from '@/components/stock/StockValue';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function Value(): ReactElement {
  const summary = useApiQuery('GET /vendor/stock-summary');
  return (
    <Screen
      header={
        <Header
          title={t('stock.value.title')}
          subtitle={t('stock.value.subtitle')}
          back="/sell/stock"
        />
      }
    >
      <QueryView query={summary}>
        {(loaded) => (
          <ScrollArea onRefresh={summary.refetch}>
            <OfflineNotice />
            <StockValue summary={loaded} />
          </ScrollArea>
        )}
      </QueryView>
    </Screen>
  );
}
