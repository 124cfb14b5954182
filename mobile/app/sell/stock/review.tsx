import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  OfflineNotice,
  QueryView,
  Screen,
} from '@/components/kit';
import { ReviewList } from '@/components/stock/count/ReviewList';
import { useCountReview } from '@/hooks/stock/use-count-review';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import type { AppliedCount } from '@/stores/count-draft';

function leave({ staleIds }: AppliedCount): void {
  router.dismissTo(staleIds.length > 0 ? '/sell/stock/count' : '/sell/stock');
}

export default function ReviewCount(): ReactElement {
  const { review, apply, unsure, current } = useCountReview();
  const online = useOnline();
  return (
    <Screen
      header={
        <Header
          title={t('stock.review.title')}
          subtitle={t('stock.review.subtitle')}
          back="/sell/stock/count"
        />
      }
      footer={
        <>
          {online ? <ErrorNotice error={apply.error} /> : <OfflineNotice />}
          <Button
            label={t('stock.review.apply')}
            busy={apply.isPending}
            disabled={!online || !(unsure || current || apply.isPending)}
            onPress={() => apply.mutate(undefined, { onSuccess: leave })}
          />
        </>
      }
    >
      {unsure ? (
        <EmptyState
          icon="cloud-upload-outline"
          tone="warning"
          title={t('stock.review.unsureTitle')}
          message={t('stock.review.unsure')}
        />
      ) : (
        <QueryView query={review}>{(loaded) => <ReviewList review={loaded} />}</QueryView>
      )}
    </Screen>
  );
}
