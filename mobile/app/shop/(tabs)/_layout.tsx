import { Tabs } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';

import { tabOptions, useTabBarOptions } from '@/components/kit';
import { unitCount } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

export default function ShopTabs(): ReactElement {
  // A new badge renders the whole navigator, so the tapped control is drawn first.
  const units = useDeferredValue(useCartStore((cart) => unitCount(cart.lines)));
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={tabOptions(t('catalog.tabs.home'), 'home')} />
      <Tabs.Screen name="search" options={tabOptions(t('catalog.tabs.search'), 'search')} />
      <Tabs.Screen name="cart" options={tabOptions(t('catalog.tabs.cart'), 'cart', units)} />
      <Tabs.Screen name="orders" options={tabOptions(t('catalog.tabs.orders'), 'receipt')} />
      <Tabs.Screen name="account" options={tabOptions(t('catalog.tabs.account'), 'person')} />
    </Tabs>
  );
}
