import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, QueryView, Screen } from '@/components/kit';
import { BatchSummary } from '@/components/stock/history/BatchSummary';
import { MoveList } from '@/components/stock/history/MoveList';
import { useApiQuery } from '@/hooks/use-api-query';
import { useDates } from '@/hooks/use-dates';
import { t } from '@/lib/text';

export default function Batch(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useApiQuery('GET /stock-batches/:id', { params: { id } });
  const dates = useDates();
  return (
    <Screen
      header={
        <Header
          title={t(batch.data ? `stock.kinds.${batch.data.kind}` : 'stock.batch.title')}
          subtitle={batch.data && dates.dateTime(batch.data.at)}
          back="/sell/stock/history"
        />
      }
    >
      <QueryView query={batch}>
        {(loaded) => <MoveList batchId={id} header={<BatchSummary batch={loaded} />} />}
      </QueryView>
    </Screen>
  );
}
