import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Header, Screen } from '@/components/kit';
import { Counting } from '@/components/stock/count/Counting';
import { StartCount } from '@/components/stock/count/StartCount';
import { t } from '@/lib/text';
import { useCountDraft } from '@/stores/count-draft';
import { useCountSheet } from '@/stores/count-sheet';

export default function Count(): ReactElement {
  const begun = useCountSheet((sheet) => sheet.products.length > 0);
  const beingApplied = useCountDraft((draft) => draft.retryKey !== null);
  if (!beingApplied) return begun ? <Counting /> : <StartCount />;
  return (
    <Screen header={<Header title={t('stock.count.title')} back="/sell/stock" />}>
      <EmptyState
        icon="cloud-upload-outline"
        tone="warning"
        title={t('stock.review.unsureTitle')}
        action={{
          label: t('common.continue'),
          onPress: () => router.navigate('/sell/stock/review'),
        }}
      />
    </Screen>
  );
}
