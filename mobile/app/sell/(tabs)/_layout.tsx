import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { tabOptions, tabsLayout, useTabBarOptions } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function SellTabs(): ReactElement {
  const pending = useApiQuery('GET /vendor/dashboard').data?.pendingOrders;
  return (
    <Tabs layout={tabsLayout} screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={tabOptions(t('dashboard.tabs.dashboard'), 'grid')} />
      <Tabs.Screen name="products" options={tabOptions(t('dashboard.tabs.products'), 'cube')} />
      <Tabs.Screen
        name="orders"
        options={tabOptions(t('dashboard.tabs.orders'), 'receipt', pending)}
      />
      <Tabs.Screen name="money" options={tabOptions(t('dashboard.tabs.money'), 'wallet')} />
      <Tabs.Screen name="profile" options={tabOptions(t('dashboard.tabs.profile'), 'storefront')} />
    </Tabs>
  );
}
