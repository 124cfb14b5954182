import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { EmptyState, Heading, ScrollArea } from '@/components/kit';
import { useFreshProduct } from '@/hooks/stock/use-fresh-product';
import { t } from '@/lib/text';

import { StockRow } from './StockRow';

interface ScannedProductsProps {
  products: VendorProduct[];
  onOpen: (product: VendorProduct) => void;
}

function ScannedRow({ product, onOpen }: Parameters<typeof StockRow>[0]): ReactElement {
  return <StockRow product={useFreshProduct(product)} onOpen={onOpen} />;
}

export function ScannedProducts({ products, onOpen }: ScannedProductsProps): ReactElement {
  return (
    <ScrollArea className="p-4">
      {products.length === 0 ? (
        <EmptyState
          icon="barcode-outline"
          title={t('stock.scan.emptyTitle')}
          message={t('stock.scan.emptyHint')}
        />
      ) : (
        <Heading>{t('stock.scan.recent')}</Heading>
      )}
      {products.map((product) => (
        <ScannedRow key={product.id} product={product} onOpen={onOpen} />
      ))}
    </ScrollArea>
  );
}
