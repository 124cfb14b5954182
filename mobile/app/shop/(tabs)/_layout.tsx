import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { CountedTab, tabOptions, tabsLayout, useTabBarOptions } from '@/components/kit';
import { unitCount } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

/** Follows the cart by itself, so that adding to it leaves the navigator alone. */
function CartTab(button: BottomTabBarButtonProps): ReactElement {
  const units = useCartStore((cart) => unitCount(cart.lines));
  return <CountedTab {...button} count={units} />;
}

export default function ShopTabs(): ReactElement {
  return (
    <Tabs layout={tabsLayout} screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={tabOptions(t('catalog.tabs.home'), 'home')} />
      <Tabs.Screen name="search" options={tabOptions(t('catalog.tabs.search'), 'search')} />
      <Tabs.Screen
        name="cart"
        options={{
          ...tabOptions(t('catalog.tabs.cart'), 'cart'),
          tabBarButton: (button) => <CartTab {...button} />,
        }}
      />
      <Tabs.Screen name="orders" options={tabOptions(t('catalog.tabs.orders'), 'receipt')} />
      <Tabs.Screen name="account" options={tabOptions(t('catalog.tabs.account'), 'person')} />
    </Tabs>
  );
}
