import type { Product } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { IconButton, Stepper, View } from '@/components/kit';
import { mostOf, qtyOf } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { addToCart, setLineQty, useCartStore } from '@/stores/cart';

/** A plus that turns into a stepper once the product is in the cart. */
export function QuickAdd({ product }: { product: Product }): ReactElement {
  const qty = useCartStore((cart) => qtyOf(cart.lines, product.id));
  if (qty === 0) {
    return (
      <IconButton
        icon="add"
        color="surface"
        fill="brand"
        label={t('cart.addNamed', { name: product.name })}
        onPress={() => addToCart(product, 1)}
      />
    );
  }
  return (
    <View className="rounded-full bg-surface">
      <Stepper
        label={product.name}
        value={qty}
        max={mostOf(product.stock)}
        onChange={(next) => (next > qty ? addToCart(product, 1) : setLineQty(product.id, next))}
      />
    </View>
  );
}
