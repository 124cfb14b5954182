import type { Store } from '@marketplace/contract';
import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { type NativeScrollEvent, ScrollView } from 'react-native';

import {
  Button,
  Gradient,
  QueryView,
  SectionTitle,
  Tappable,
  Text,
  useNextPage,
  View,
} from '@/components/kit';
import { openStore } from '@/hooks/catalog/open';
import type { ApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { StoreLogo, StoreStanding } from './StoreParts';

/** These fill a phone's width, and the rest follow once they are drawn. */
const FIRST_TILES = 3;

function StoreTile({ store }: { store: Store }): ReactElement {
  return (
    <Tappable
      onPress={() => openStore(store)}
      className="w-36 overflow-hidden rounded-xl border border-line"
    >
      <Gradient className="h-10" />
      <View className="-mt-7 grow gap-0.5 px-2.5 pb-2.5">
        <StoreLogo store={store} className="h-14 w-14 border-2 border-surface" />
        <Text variant="label" numberOfLines={2}>
          {store.storeName}
        </Text>
        <Text variant="caption" numberOfLines={1} className="mb-auto pb-1">
          {store.category}
        </Text>
        <StoreStanding store={store} />
      </View>
    </Tappable>
  );
}

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.width - contentOffset.x < 3 * layoutMeasurement.width;

function StoreTiles({ stores }: { stores: ApiList<Store> }): ReactElement {
  const askForMore = useNextPage(stores);
  const drawn = useDeferredValue(Infinity, FIRST_TILES);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && askForMore()}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 12 }}
    >
      {stores.items.slice(0, drawn).map((store) => (
        <StoreTile key={store.id} store={store} />
      ))}
      {stores.items.length === 0 && <Text>{t('catalog.noStores')}</Text>}
    </ScrollView>
  );
}

export function StoreShelf({ stores }: { stores: ApiList<Store> }): ReactElement {
  const seeAll = (
    <Button
      variant="link"
      size="small"
      label={t('common.seeAll')}
      spokenLabel={t('catalog.seeAllStores')}
      onPress={() => router.navigate('/shop/stores')}
    />
  );
  return (
    <View className="rounded-2xl bg-surface pb-3 pt-1">
      <View className="pl-3">
        <SectionTitle title={t('catalog.stores')} action={seeAll} />
      </View>
      <QueryView query={stores}>{() => <StoreTiles stores={stores} />}</QueryView>
    </View>
  );
}
