import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Header, QueryView, Screen } from '@/components/kit';
import { ProductStock } from '@/components/stock/ProductStock';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function StockOfProduct(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useApiQuery('GET /vendor/products/:id', { params: { id } });
  const edit = (
    <Button
      size="small"
      variant="outline"
      label={t('products.editor.editTitle')}
      onPress={() => router.navigate(`/sell/product/${id}`)}
    />
  );
  return (
    <Screen
      header={<Header title={t('stock.title')} back="/sell/stock" action={product.data && edit} />}
    >
      <QueryView query={product}>{(loaded) => <ProductStock product={loaded} />}</QueryView>
    </Screen>
  );
}
