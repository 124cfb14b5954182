import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Notice, PagedList } from '@/components/kit';
import { useActiveJobs, useAssignedJobs } from '@/hooks/partner/use-jobs';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { JobCard } from './JobCard';
import { OnlineSwitch } from './OnlineSwitch';

const openActive = (): void => router.navigate('/deliver/active');

export function JobList(): ReactElement {
  const jobs = useAssignedJobs();
  const active = useActiveJobs();
  const profile = useApiQuery('GET /partner/profile');
  const isBusy = active.items.length > 0;
  const canAccept = profile.data?.online === true && !isBusy;

  async function showAccepted(): Promise<void> {
    // The next screen would otherwise open on "No active delivery".
    await active.refetch();
    openActive();
  }

  return (
    <PagedList
      query={jobs}
      onRefresh={profile.refetch}
      keyOf={({ id }) => id}
      renderItem={(job) => <JobCard job={job} canAccept={canAccept} onAccepted={showAccepted} />}
      header={
        <>
          <Card className="px-4 py-1">
            <OnlineSwitch />
          </Card>
          {isBusy && (
            <Notice
              message={t('partner.jobs.busy')}
              action={{ label: t('partner.jobs.openActive'), onPress: openActive }}
            />
          )}
        </>
      }
      empty={{
        icon: 'bicycle-outline',
        title: t('partner.jobs.empty'),
        message: t('partner.jobs.emptyHint'),
      }}
    />
  );
}
