import type { Store } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Icon, Picture, StatePill, Text, View } from '@/components/kit';
import { photoSource } from '@/lib/api';
import { t } from '@/lib/text';

export function StoreLogo({ store, className }: { store: Store; className: string }): ReactElement {
  return (
    <Picture
      uri={photoSource(store.logoUrl, 'thumb')?.uri}
      icon="storefront-outline"
      className={`rounded-xl ${className}`}
    />
  );
}

export const storeDetail = (store: Store): string => `${store.category} · ${store.city}`;

/** The rating, and whether the store is open. */
export function StoreStanding({ store }: { store: Store }): ReactElement {
  const rating = store.rating?.toFixed(1);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View
        accessible
        role="img"
        aria-label={rating ? t('catalog.rated', { rating }) : t('catalog.newStore')}
        className="flex-row items-center gap-1"
      >
        <Icon name={rating ? 'star' : 'sparkles'} size={14} color="star" />
        <Text variant="caption" weight="semibold" color="ink-body">
          {rating ?? t('catalog.newStore')}
        </Text>
      </View>
      <StatePill
        tone={store.isOpen ? 'success' : 'neutral'}
        label={t(store.isOpen ? 'catalog.open' : 'catalog.closed')}
      />
    </View>
  );
}
