import type { Product } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { QuickAdd } from '@/components/cart/QuickAdd';
import { Picture, Tappable, Text, View } from '@/components/kit';
import { openProduct } from '@/hooks/catalog/open';
import { photoSource } from '@/lib/api';

import { DiscountBadge, Price } from './Price';
import { StockBadge } from './StockBadge';

interface ProductTileProps {
  product: Product;
  showStore: boolean;
}

export function ProductTile({ product, showStore }: ProductTileProps): ReactElement {
  const canBuy = product.storeOpen && product.stock > 0;
  return (
    <View className="relative grow overflow-hidden rounded-xl bg-surface">
      <Tappable onPress={() => openProduct(product)} className="relative grow">
        <Picture
          uri={photoSource(product.photos[0], 'thumb')?.uri}
          className={`h-36 ${canBuy ? 'opacity-100' : 'opacity-50'}`}
        />
        <View className="grow gap-0.5 p-3">
          <Text variant="label" numberOfLines={2}>
            {product.name}
          </Text>
          {showStore && (
            <Text variant="caption" numberOfLines={1}>
              {product.storeName}
            </Text>
          )}
          <View className="mt-auto pt-1">
            <Price product={product} />
          </View>
        </View>
        <View className="absolute inset-x-2 top-2 items-start gap-1">
          {canBuy && <DiscountBadge product={product} />}
          <StockBadge product={product} />
        </View>
      </Tappable>
      {canBuy && (
        <View className="absolute right-1 top-24">
          <QuickAdd product={product} />
        </View>
      )}
    </View>
  );
}
