import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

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
import { type CartLine, linesFrom, mostOf, subtotalOf } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { removeLine, setLineQty, useCartStore } from '@/stores/cart';

function CartLineRow({ line }: { line: CartLine }): ReactElement {
  const { format } = useMoney();
  const { productId, name, qty, priceSnapshot, stock } = line;
  return (
    <View className="border-b border-field pb-1 web:drawn-when-near">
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

interface CartStoreGroupProps {
  vendorId: string;
  storeName: string;
}

export function CartStoreGroup({ vendorId, storeName }: CartStoreGroupProps): ReactElement {
  const lines = useCartStore(useShallow((cart) => linesFrom(cart.lines, vendorId)));
  const { format } = useMoney();
  return (
    <Card className="my-2 gap-3 px-4 pb-4 pt-1">
      <Tappable
        onPress={() => router.navigate(`/shop/store/${vendorId}`)}
        className="-mb-2 min-h-11 flex-row items-center gap-2"
      >
        <Icon name="storefront-outline" color="brand-deep" />
        <Heading numberOfLines={1} className="shrink">
          {storeName}
        </Heading>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Tappable>
      {lines.map((line) => (
        <CartLineRow key={line.productId} line={line} />
      ))}
      <AmountRow label={t('common.subtotal')} value={format(subtotalOf(lines))} />
    </Card>
  );
}
