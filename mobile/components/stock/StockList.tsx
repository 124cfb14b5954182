import type { VendorProduct } from '@marketplace/contract';
import type { StockLevel } from '@marketplace/contract/stock-rules';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { type EmptyState, PagedList } from '@/components/kit';
import { firstProduct } from '@/components/vendor/first-product';
import { useLongList } from '@/hooks/stock/use-long-list';
import { t } from '@/lib/text';

import { StockRow } from './StockRow';

interface StockFilter {
  q: string | undefined;
  level?: StockLevel;
}

function emptyState({ q, level }: StockFilter): ComponentProps<typeof EmptyState> {
  if (q) return { icon: 'search', title: t('products.none'), message: t('products.noneHint') };
  if (level) return { icon: 'checkmark', tone: 'success', title: t(`stock.noneAt.${level}`) };
  return firstProduct;
}

interface StockListProps extends StockFilter {
  header?: ReactNode;
  onOpen: (product: VendorProduct) => void;
}

export function StockList({ q, level, header, onOpen }: StockListProps): ReactElement {
  const list = useLongList('stock', 'GET /vendor/products', { q, level });
  return (
    <PagedList
      query={list}
      search={q}
      onRowsInView={list.showRows}
      gap={0}
      background="surface"
      header={header}
      keyOf={(product) => product.id}
      renderItem={(product) => <StockRow product={product} onOpen={onOpen} />}
      empty={emptyState({ q, level })}
    />
  );
}
