import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Tappable, Text } from '@/components/kit';
import type { ColorName } from '@/constants/tokens';
import { unitCount } from '@/lib/cart/lines';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

/** The way to the cart from screens that cover the tab bar. */
export function CartButton({ color = 'ink' }: { color?: ColorName }): ReactElement {
  const count = useCartStore((cart) => unitCount(cart.lines));
  return (
    <Tappable
      aria-label={t('cart.open', { items: t('common.items', { count }) })}
      onPress={() => openShopTab('/shop/cart')}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="cart-outline" size={26} color={color} />
      {count > 0 && (
        <View className="absolute right-0 top-0 min-w-5 items-center rounded-full border border-surface bg-brand px-1 py-px">
          <Text variant="caption" weight="semibold" color="surface">
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
