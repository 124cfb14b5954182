import type { VendorProduct } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { FieldFrame, Icon, Tappable, Text } from '@/components/kit';
import { AdjustSheet } from '@/components/stock/AdjustSheet';
import { useLiveProduct } from '@/hooks/stock/use-live-product';
import { t } from '@/lib/text';

/** Orders move stock while the editor is open, so it is adjusted and never typed over. */
export function StockField({ product }: { product: VendorProduct }): ReactElement {
  const [adjusting, setAdjusting] = useState(false);
  const { stock } = useLiveProduct(product);
  return (
    <FieldFrame label={t('products.editor.stock')} className="flex-1">
      <Tappable
        aria-label={t('products.editor.adjustStock', { stock })}
        onPress={() => setAdjusting(true)}
        className="min-h-12 flex-1 flex-row items-center gap-1 pl-4 pr-3"
      >
        <Text variant="large" className="flex-1">
          {t('stock.unitsForSale', { stock })}
        </Text>
        <Icon name="create-outline" color="brand" />
      </Tappable>
      {adjusting && <AdjustSheet product={product} onClose={() => setAdjusting(false)} />}
    </FieldFrame>
  );
}
