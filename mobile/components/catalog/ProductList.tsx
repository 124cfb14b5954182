import type { ProductQuery } from '@marketplace/contract';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { type EmptyState, PagedList } from '@/components/kit';
import { useApiList } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { ProductTile } from './ProductTile';

interface ProductListProps {
  filter?: Pick<ProductQuery, 'q' | 'categoryId' | 'storeId' | 'minPrice' | 'maxPrice'>;
  empty?: ComponentProps<typeof EmptyState>;
  showStore?: boolean;
  firstRows?: number;
  onRefresh?: () => Promise<unknown>;
  /** Scrolls above the products. */
  children?: ReactNode;
}

const NO_PRODUCTS = {
  icon: 'basket-outline',
  title: t('catalog.noProducts'),
  message: t('catalog.noProductsHint'),
} as const;

export function ProductList({
  filter = {},
  empty = NO_PRODUCTS,
  showStore = true,
  firstRows,
  onRefresh,
  children,
}: ProductListProps): ReactElement {
  const products = useApiList('GET /products', { query: filter }, { keepPrevious: true });
  return (
    <PagedList
      query={products}
      search={JSON.stringify(filter)}
      keyOf={(product) => product.id}
      renderItem={(product) => <ProductTile product={product} showStore={showStore} />}
      header={children}
      empty={empty}
      onRefresh={onRefresh}
      columns={2}
      firstRows={firstRows}
      gap={8}
      padding={8}
    />
  );
}
