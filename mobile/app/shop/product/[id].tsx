import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddToCartBar } from '@/components/cart/AddToCartBar';
import { CartButton } from '@/components/cart/CartButton';
import { Gone } from '@/components/catalog/Gone';
import { PhotoGallery } from '@/components/catalog/PhotoGallery';
import { ProductFacts } from '@/components/catalog/ProductFacts';
import { Header, QueryPlaceholder, ScrollScreen } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function ProductRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /products/:id', { params: { id } });
  const gone = query.error?.code === 'not_found';
  const product = gone ? undefined : query.data;
  return (
    <ScrollScreen
      className=""
      header={<Header strip title={t('catalog.product')} back="/shop" action={<CartButton />} />}
      footer={product && <AddToCartBar product={product} />}
      onRefresh={query.refetch}
    >
      {gone && <Gone title={t('catalog.productGone')} />}
      {!gone && !product && <QueryPlaceholder query={query} />}
      {product && <PhotoGallery name={product.name} photos={product.photos} />}
      {product && <ProductFacts product={product} />}
    </ScrollScreen>
  );
}
