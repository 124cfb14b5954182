import { limits } from '@marketplace/contract/limits';
import { type ReactElement, useState } from 'react';

import { ProductList } from '@/components/catalog/ProductList';
import { hasFilters, SearchFilters, type Filters } from '@/components/catalog/SearchFilters';
import { GradientHeader, Screen, SearchPill } from '@/components/kit';
import { useFocusOnRequest } from '@/hooks/catalog/use-focus-on-request';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { t } from '@/lib/text';

export default function SearchRoute(): ReactElement {
  const { text, setText, q } = useSearchText();
  const input = useFocusOnRequest();
  const [filters, setFilters] = useState<Filters>({});
  const { store, ...others } = filters;
  const clearFilters = { label: t('catalog.filters.clear'), onPress: () => setFilters({}) };
  return (
    <Screen
      background="ground"
      header={
        <GradientHeader title={t('catalog.tabs.search')}>
          <SearchPill
            light
            ref={input}
            label={t('catalog.searchProducts')}
            maxLength={limits.searchText}
            value={text}
            onChangeText={setText}
          />
          <SearchFilters filters={filters} onChange={setFilters} />
        </GradientHeader>
      }
    >
      <ProductList
        filter={{ ...others, q, storeId: store?.id }}
        empty={{
          icon: 'search',
          title: t('catalog.noProductsFound'),
          message: t('catalog.noProductsFoundHint'),
          action: hasFilters(filters) ? clearFilters : undefined,
        }}
      />
    </Screen>
  );
}
