import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StockBadge } from '@/components/catalog/StockBadge';
import {
  AmountRow,
  Card,
  Heading,
  Icon,
  IconButton,
  Picture,
  StatePill,
  Stepper,
  Tappable,
  Text,
  View,
} from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { photoSource } from '@/lib/api';
import { type CartLine, mostOf, type StoreGroup } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { removeLine, setLineQty } from '@/stores/cart';

function CartLineRow({ line }: { line: CartLine }): ReactElement {
  const { format } = useMoney();
  const { productId, name, qty, priceSnapshot, stock } = line;
  return (
    <View className="border-b border-field pb-1">
      <View className="-mr-3 flex-row">
        <Tappable
          onPress={() => router.navigate(`/shop/product/${productId}`)}
          className="flex-1 flex-row gap-3"
        >
          <Picture uri={photoSource(line.photo, 'thumb')?.uri} className="h-16 w-16 rounded-lg" />
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{t('cart.each', { price: format(priceSnapshot) })}</Text>
            {line.onSale ? (
              <StockBadge product={{ stock, storeOpen: true }} />
            ) : (
              <StatePill tone="danger" label={t('cart.unavailable')} />
            )}
          </View>
        </Tappable>
        <IconButton
          icon="trash-outline"
          color="link"
          label={t('cart.remove', { name })}
          onPress={() => removeLine(line)}
        />
      </View>
      <View className="flex-row flex-wrap items-center pl-[72px]">
        <Stepper
          label={name}
          value={qty}
          min={1}
          max={mostOf(stock)}
          disabled={!line.onSale || stock === 0}
          onChange={(next) => setLineQty(productId, next)}
        />
        <Text variant="section" weight="bold" className="grow text-right">
          {format(priceSnapshot * qty)}
        </Text>
      </View>
    </View>
  );
}

export function CartStoreGroup({ group }: { group: StoreGroup }): ReactElement {
  const { format } = useMoney();
  return (
    <Card className="gap-3 px-4 pb-4 pt-1">
      <Tappable
        onPress={() => router.navigate(`/shop/store/${group.vendorId}`)}
        className="-mb-2 min-h-11 flex-row items-center gap-2"
      >
        <Icon name="storefront-outline" color="brand-deep" />
        <Heading numberOfLines={1} className="shrink">
          {group.storeName}
        </Heading>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Tappable>
      {group.lines.map((line) => (
        <CartLineRow key={line.productId} line={line} />
      ))}
      <AmountRow label={t('common.subtotal')} value={format(group.subtotal)} />
    </Card>
  );
}
