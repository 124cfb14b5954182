import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/kit';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

import { ChangeList } from './ChangeList';

export function CartNotices(): ReactElement {
  const changes = useCartStore((cart) => cart.changes);
  const unsettled = useCartStore((cart) => cart.attempt !== null);
  return (
    <>
      {unsettled && (
        <Notice
          tone="warning"
          title={t('cart.checkout.unsettled')}
          action={{
            label: t('cart.checkout.finish'),
            onPress: () => router.navigate('/shop/checkout'),
          }}
        />
      )}
      {changes.length > 0 && (
        <Notice
          title={t('cart.changes.sinceLastOrder')}
          action={{
            label: t('cart.changes.dismiss'),
            onPress: () => useCartStore.setState({ changes: [] }),
          }}
        >
          <ChangeList changes={changes} />
        </Notice>
      )}
    </>
  );
}
