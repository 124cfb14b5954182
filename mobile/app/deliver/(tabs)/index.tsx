import type { ReactElement } from 'react';

import { Header, Screen } from '@/components/kit';
import { JobList } from '@/components/partner/JobList';
import { t } from '@/lib/text';

export default function JobsRoute(): ReactElement {
  return (
    <Screen
      background="canvas"
      header={<Header title={t('partner.tabs.jobs')} subtitle={t('partner.jobs.subtitle')} />}
    >
      <JobList />
    </Screen>
  );
}
