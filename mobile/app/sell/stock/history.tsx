import { moveKinds } from '@marketplace/contract/stock-rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, Screen } from '@/components/kit';
import { KindFilter } from '@/components/stock/history/KindFilter';
import { MoveList } from '@/components/stock/history/MoveList';
import { t } from '@/lib/text';

export default function StoreHistory(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = moveKinds.find((one) => one === params.kind);
  return (
    <Screen
      header={
        <Header
          title={t('stock.history.title')}
          subtitle={t('stock.history.subtitle')}
          back="/sell/stock"
          action={<KindFilter kind={kind} onChange={(next) => router.setParams({ kind: next })} />}
        />
      }
    >
      <MoveList key={kind} kind={kind} />
    </Screen>
  );
}
