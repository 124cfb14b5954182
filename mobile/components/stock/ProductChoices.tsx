import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Icon, PagedList, Tappable } from '@/components/kit';
import { useApiList } from '@/hooks/use-api-query';
import { codeOf } from '@/lib/stock/codes';
import { t } from '@/lib/text';

import { NameAndCode } from './NameAndCode';
import { ProductThumb } from './ProductThumb';

interface ProductChoicesProps {
  q: string | undefined;
  onPick: (product: VendorProduct) => void;
}

export function ProductChoices({ q, onPick }: ProductChoicesProps): ReactElement {
  const list = useApiList('GET /vendor/products', { query: { q } }, { keepPrevious: true });
  return (
    <PagedList
      query={list}
      search={q}
      gap={0}
      keyOf={(product) => product.id}
      empty={{ icon: 'search', title: t('products.none') }}
      renderItem={(product) => (
        <Tappable
          onPress={() => onPick(product)}
          className="min-h-14 flex-row items-center gap-3 border-b border-field py-2"
        >
          <ProductThumb product={product} />
          <NameAndCode
            name={product.name}
            details={[codeOf(product), t('stock.unitsOnHand', { onHand: product.onHand })]}
          />
          <Icon name="add-circle-outline" size={24} color="brand" />
        </Tappable>
      )}
    />
  );
}
