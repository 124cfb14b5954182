import type { Product } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Heading, OfflineNotice, SectionBand, SettingRow, Text, View } from '@/components/kit';
import { t } from '@/lib/text';

import { DiscountBadge, Price } from './Price';
import { StockBadge } from './StockBadge';

export function ProductFacts({ product }: { product: Product }): ReactElement {
  return (
    <>
      <View className="gap-2 px-4 pb-2 pt-4">
        <OfflineNotice />
        <Heading variant="headline">{product.name}</Heading>
        <View className="flex-row flex-wrap items-center gap-2">
          <Price large product={product} />
          <DiscountBadge product={product} />
          <StockBadge product={product} />
        </View>
        <SettingRow
          icon="storefront-outline"
          label={product.storeName}
          detail={t('catalog.visitStore')}
          onPress={() => router.navigate(`/shop/store/${product.vendorId}`)}
        />
      </View>
      {product.description !== '' && (
        <>
          <SectionBand title={t('catalog.about')} />
          <Text selectable className="p-4">
            {product.description}
          </Text>
        </>
      )}
    </>
  );
}
