import type { ReactElement } from 'react';

import { HomeHeader } from '@/components/catalog/HomeHeader';
import { ProductList } from '@/components/catalog/ProductList';
import { StoreShelf } from '@/components/catalog/StoreShelf';
import { Heading, Screen } from '@/components/kit';
import { useApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function HomeRoute(): ReactElement {
  const stores = useApiList('GET /stores');
  return (
    <Screen background="ground" header={<HomeHeader />}>
      <ProductList firstRows={2} onRefresh={stores.refetch}>
        <StoreShelf stores={stores} />
        <Heading variant="subtitle" className="px-2 pt-1">
          {t('catalog.newProducts')}
        </Heading>
      </ProductList>
    </Screen>
  );
}
