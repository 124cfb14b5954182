import type { ReactElement } from 'react';

import { Header } from '@/components/kit';
import { unitCount } from '@/lib/cart/lines';
import { t } from '@/lib/text';
import { useCartStore } from '@/stores/cart';

export function CartHeader(): ReactElement {
  const count = useCartStore((cart) => unitCount(cart.lines));
  const subtitle = count > 0 ? t('common.items', { count }) : undefined;
  return <Header strip title={t('cart.title')} subtitle={subtitle} />;
}
