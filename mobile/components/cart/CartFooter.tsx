import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, OfflineNotice, Text, View } from '@/components/kit';
import { useConfig } from '@/hooks/use-config';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { subtotalOf } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

export function CartFooter(): ReactElement {
  const lines = useCartStore((cart) => cart.lines);
  const { format } = useMoney();
  const { deliveryFee } = useConfig();
  const online = useOnline();
  const empty = lines.length === 0;
  return (
    <>
      <OfflineNotice message={empty ? undefined : t('cart.offline')} />
      {!empty && (
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <Text variant="section">{t('common.total')}</Text>
            {deliveryFee > 0 && (
              <Text variant="caption">{t('cart.feeNote', { fee: format(deliveryFee) })}</Text>
            )}
          </View>
          <Text variant="title" color="brand">
            {format(subtotalOf(lines))}
          </Text>
        </View>
      )}
      <Button
        label={t('cart.checkout.title')}
        disabled={empty || !online}
        onPress={() => router.navigate('/shop/checkout')}
      />
    </>
  );
}
