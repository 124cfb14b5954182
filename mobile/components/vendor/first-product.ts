import { router } from 'expo-router';

import { t } from '@/lib/text';

/** The empty state of a store that has no products. */
export const firstProduct = {
  icon: 'cube-outline',
  title: t('products.first'),
  message: t('products.firstHint'),
  action: { label: t('products.firstAction'), onPress: () => router.navigate('/sell/product/new') },
  otherAction: { label: t('products.firstImport'), onPress: () => router.navigate('/sell/import') },
} as const;
