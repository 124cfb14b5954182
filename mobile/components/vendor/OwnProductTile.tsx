import type { VendorProduct } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Picture, Text, View } from '@/components/kit';
import { LevelPill } from '@/components/stock/LevelPill';
import { useLiveProduct } from '@/hooks/stock/use-live-product';
import { useMoney } from '@/hooks/use-money';
import { photoSource } from '@/lib/api';
import { t } from '@/lib/text';

export function OwnProductTile({ product: saved }: { product: VendorProduct }): ReactElement {
  const product = useLiveProduct(saved);
  const money = useMoney();
  const onSale = product.active && !product.archived;
  return (
    <Card
      variant="seller"
      className="relative grow overflow-hidden"
      onPress={() => router.navigate(`/sell/product/${product.id}`)}
    >
      <Picture
        uri={photoSource(product.photos[0], 'thumb')?.uri}
        icon="cube-outline"
        className={`h-32 w-full ${onSale ? 'opacity-100' : 'opacity-50'}`}
      />
      <View className="grow justify-between gap-1 p-3">
        <Text variant="label" numberOfLines={2}>
          {product.name}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label" color="brand">
            {money.format(product.price)}
          </Text>
          <Text variant="caption">{t('stock.unitsForSale', { stock: product.stock })}</Text>
        </View>
      </View>
      <View className="absolute left-2 top-2">
        <LevelPill product={product} />
      </View>
    </Card>
  );
}
