import type { ReactElement } from 'react';

import { EmptyState } from '@/components/kit';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';

export function EmptyCart(): ReactElement {
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cart.empty')}
      message={t('cart.emptyHint')}
      action={{ label: t('cart.startShopping'), onPress: () => openShopTab('/shop') }}
    />
  );
}
