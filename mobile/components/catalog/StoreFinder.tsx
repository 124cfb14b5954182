import type { Store } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { Card, PagedList, SearchPill, Text, View } from '@/components/kit';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { useApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { storeDetail, StoreLogo, StoreStanding } from './StoreParts';

function StoreRow({ store, onPress }: { store: Store; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3">
      <StoreLogo store={store} className="h-16 w-16" />
      <View className="flex-1 gap-0.5">
        <Text variant="section" numberOfLines={2}>
          {store.storeName}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {storeDetail(store)}
        </Text>
        <StoreStanding store={store} />
      </View>
    </Card>
  );
}

/** Every store, with a search by name. */
export function StoreFinder({ onChoose }: { onChoose: (store: Store) => void }): ReactElement {
  const { text, setText, q } = useSearchText();
  const stores = useApiList('GET /stores', { query: { q } }, { keepPrevious: true });
  return (
    <>
      <SearchPill
        label={t('catalog.searchStores')}
        maxLength={limits.searchText}
        value={text}
        onChangeText={setText}
        className="mx-4 mb-1 mt-3"
      />
      <PagedList
        query={stores}
        search={q}
        keyOf={(store) => store.id}
        renderItem={(store) => <StoreRow store={store} onPress={() => onChoose(store)} />}
        empty={{
          icon: 'storefront-outline',
          title: t(q ? 'catalog.noStoresFound' : 'catalog.noStores'),
        }}
      />
    </>
  );
}
