import type { Store } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Card, Heading, Notice, Text, View } from '@/components/kit';
import { t } from '@/lib/text';

import { storeDetail, StoreLogo, StoreStanding } from './StoreParts';

export function StoreBanner({ store }: { store: Store }): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <StoreLogo store={store} className="h-20 w-20" />
        <View className="flex-1 gap-1">
          <Heading variant="headline">{store.storeName}</Heading>
          <Text color="ink-soft">{storeDetail(store)}</Text>
          <StoreStanding store={store} />
        </View>
      </View>
      {!store.isOpen && (
        <Notice tone="neutral" icon="moon" message={t('catalog.storeClosedHint')} />
      )}
    </Card>
  );
}
