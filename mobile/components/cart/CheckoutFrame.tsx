import type { ReactElement, ReactNode } from 'react';

import { Header, ScrollScreen } from '@/components/kit';
import { t } from '@/lib/text';

export function CheckoutFrame(props: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const header = <Header strip title={t('cart.checkout.title')} back="/shop/cart" />;
  return <ScrollScreen background="canvas" header={header} {...props} />;
}
