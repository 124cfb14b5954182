import type { Product } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Button, Icon, Stepper, Text, View } from '@/components/kit';
import { mostOf, qtyOf } from '@/lib/cart/lines';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';
import { addToCart, useCartStore } from '@/stores/cart';

export function AddToCartBar({ product }: { product: Product }): ReactElement {
  const inCart = useCartStore((cart) => qtyOf(cart.lines, product.id));
  const [wanted, setWanted] = useState(1);
  const room = product.storeOpen ? mostOf(product.stock) - inCart : 0;
  const qty = Math.max(1, Math.min(wanted, room));

  return (
    <>
      {!product.storeOpen && (
        <Text>{t('cart.refusals.closed', { storeName: product.storeName })}</Text>
      )}
      {inCart > 0 && (
        <View className="-my-1 flex-row items-center gap-2">
          <Icon name="checkmark-circle" color="success" />
          <Text variant="label" aria-live="polite" className="flex-1">
            {t('cart.inCart', { count: inCart })}
          </Text>
          <Button
            variant="soft"
            size="small"
            label={t('cart.view')}
            onPress={() => openShopTab('/shop/cart')}
          />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Stepper label={t('cart.quantity')} value={qty} min={1} max={room} onChange={setWanted} />
        <Button
          icon="cart-outline"
          label={t('cart.add')}
          disabled={room <= 0}
          onPress={() => addToCart(product, qty) && setWanted(1)}
          className="flex-1"
        />
      </View>
    </>
  );
}
