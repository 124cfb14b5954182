import type { Order } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Picture, SectionBand, Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { photoSource } from '@/lib/api';
import { t } from '@/lib/text';

export function OrderItems({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  return (
    <>
      <SectionBand title={t('orders.items')} />
      <View className="gap-3 p-4">
        {order.items.map(({ productId, name, price, qty, photo }) => (
          <View key={productId} accessible className="flex-row items-center gap-3">
            <Picture uri={photoSource(photo, 'thumb')?.uri} className="h-14 w-14 rounded-lg" />
            <View className="flex-1">
              <Text variant="label">{name}</Text>
              <Text>{t('orders.quantity', { qty, price: money.format(price) })}</Text>
            </View>
            <Text variant="label" color="brand">
              {money.format(price * qty)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
