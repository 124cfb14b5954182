import type { ReactElement } from 'react';

import { CountBadge, Icon, Tappable } from '@/components/kit';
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
      className="relative h-11 w-11 items-center justify-center"
    >
      <Icon name="cart-outline" size={26} color={color} />
      <CountBadge count={count} className="right-0 top-0" />
    </Tappable>
  );
}
