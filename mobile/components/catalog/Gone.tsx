import type { ReactElement } from 'react';

import { EmptyState } from '@/components/kit';
import { openShopTab } from '@/lib/shop-tabs';
import { t } from '@/lib/text';

/** Stands in for a product or store that customers can no longer see. */
export function Gone({ title }: { title: string }): ReactElement {
  const action = { label: t('catalog.backToHome'), onPress: () => openShopTab('/shop') };
  return <EmptyState icon="storefront-outline" title={title} action={action} />;
}
