import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { tabOptions, tabsLayout, useTabBarOptions } from '@/components/kit';
import { useActiveJobs, useAssignedJobs } from '@/hooks/partner/use-jobs';
import { t } from '@/lib/text';

export default function DeliverTabs(): ReactElement {
  const assigned = useAssignedJobs().items.length;
  const active = useActiveJobs().items.length;
  return (
    <Tabs layout={tabsLayout} screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="index"
        options={tabOptions(t('partner.tabs.jobs'), 'briefcase', assigned)}
      />
      <Tabs.Screen
        name="active"
        options={tabOptions(t('partner.tabs.active'), 'navigate', active)}
      />
      <Tabs.Screen name="earnings" options={tabOptions(t('partner.tabs.earnings'), 'wallet')} />
      <Tabs.Screen name="profile" options={tabOptions(t('partner.tabs.profile'), 'person')} />
    </Tabs>
  );
}
