import { limits } from '@marketplace/contract/limits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, FilterChips, Header, PagedList, Screen, SearchPill, View } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { useLongList } from '@/hooks/stock/use-long-list';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { t } from '@/lib/text';

import { firstProduct } from './first-product';
import { OwnProductTile } from './OwnProductTile';

const FILTERS = {
  all: {},
  active: { active: 'true' },
  inactive: { active: 'false' },
  archived: { archived: 'true' },
} as const;
type Filter = keyof typeof FILTERS;

export function OwnProducts(): ReactElement {
  const search = useSearchText();
  const [filter, setFilter] = useState<Filter>('all');
  const list = useLongList('grid', 'GET /vendor/products', { q: search.q, ...FILTERS[filter] });
  const count = useApiQuery('GET /vendor/stock-summary').data?.counts.all;
  const narrowed = filter !== 'all' || search.q !== undefined;

  const header = (
    <Header
      title={t('products.title')}
      subtitle={count === undefined ? undefined : t('products.count', { count })}
      action={
        <View className="flex-row gap-2">
          <Button
            size="small"
            variant="soft"
            icon="layers-outline"
            label={t('stock.title')}
            onPress={() => router.navigate('/sell/stock')}
          />
          <Button
            size="small"
            variant="outline"
            icon="add"
            label={t('common.add')}
            spokenLabel={t('products.add')}
            onPress={() => router.navigate('/sell/product/new')}
          />
        </View>
      }
    >
      <SearchPill
        value={search.text}
        onChangeText={search.setText}
        maxLength={limits.searchText}
        label={t('products.search')}
      />
      <View className="-mb-2">
        <FilterChips
          label={t('products.filter')}
          options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
            value,
            label: t(`products.states.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
    </Header>
  );

  return (
    <Screen header={header} background="seller-ground">
      <PagedList
        query={list}
        search={`${filter} ${search.q}`}
        onRowsInView={list.showRows}
        columns={2}
        keyOf={(product) => product.id}
        renderItem={(product) => <OwnProductTile product={product} />}
        empty={
          narrowed
            ? { icon: 'search', title: t('products.none'), message: t('products.noneHint') }
            : firstProduct
        }
      />
    </Screen>
  );
}
