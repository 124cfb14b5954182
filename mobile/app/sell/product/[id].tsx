import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, QueryPlaceholder, Screen } from '@/components/kit';
import { ProductEditor } from '@/components/vendor/editor/ProductEditor';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function EditProduct(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useApiQuery('GET /vendor/products/:id', { params: { id } });
  if (product.data) return <ProductEditor product={product.data} />;
  return (
    <Screen header={<Header title={t('products.editor.editTitle')} back="/sell/products" />}>
      <QueryPlaceholder query={product} />
    </Screen>
  );
}
