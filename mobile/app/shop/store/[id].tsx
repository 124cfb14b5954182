import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CartButton } from '@/components/cart/CartButton';
import { Gone } from '@/components/catalog/Gone';
import { ProductList } from '@/components/catalog/ProductList';
import { StoreBanner } from '@/components/catalog/StoreBanner';
import { GradientHeader, QueryView, Screen } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function StoreRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useApiQuery('GET /stores/:id', { params: { id } });
  const action = <CartButton color="surface" />;
  return (
    <Screen
      background="ground"
      header={<GradientHeader title={t('catalog.store')} back="/shop" action={action} />}
    >
      {store.error?.code === 'not_found' ? (
        <Gone title={t('catalog.storeGone')} />
      ) : (
        <QueryView query={store}>
          {(loaded) => (
            <ProductList filter={{ storeId: id }} showStore={false} onRefresh={store.refetch}>
              <StoreBanner store={loaded} />
            </ProductList>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
