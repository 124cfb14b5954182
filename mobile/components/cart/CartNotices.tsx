import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, View } from '@/components/kit';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

import { ChangeList } from './ChangeList';

export function CartNotices(): ReactElement | null {
  const changes = useCartStore((cart) => cart.changes);
  const unsettled = useCartStore((cart) => cart.attempt !== null);
  if (!unsettled && changes.length === 0) return null;
  return (
    <View className="gap-4 py-2">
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
    </View>
  );
}
