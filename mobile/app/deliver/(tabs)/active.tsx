import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Header, QueryPlaceholder, ScrollScreen } from '@/components/kit';
import { orderSummary } from '@/components/orders/order-text';
import { ActiveJob } from '@/components/partner/ActiveJob';
import { JobAction } from '@/components/partner/JobAction';
import { useActiveJobs } from '@/hooks/partner/use-jobs';
import { t } from '@/lib/text';

export default function ActiveRoute(): ReactElement {
  const query = useActiveJobs();
  const [job] = query.items;
  const subtitle = job && orderSummary(job.orderNumber, job.itemCount);
  return (
    <ScrollScreen
      background="canvas"
      className="gap-3 p-4"
      onRefresh={query.refetch}
      header={<Header title={t('partner.active.title')} subtitle={subtitle} />}
      footer={job && <JobAction job={job} />}
    >
      {job && <ActiveJob job={job} />}
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && !job && (
        <EmptyState
          icon="navigate-outline"
          title={t('partner.active.empty')}
          message={t('partner.active.emptyHint')}
          action={{
            label: t('partner.active.seeJobs'),
            onPress: () => router.navigate('/deliver'),
          }}
        />
      )}
    </ScrollScreen>
  );
}
