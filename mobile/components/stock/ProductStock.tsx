import type { VendorProduct } from '@marketplace/contract';
import { type MoveKind, shortBy } from '@marketplace/contract/stock-rules';
import { type ReactElement, useState } from 'react';

import { Button, Notice, SectionTitle, View } from '@/components/kit';
import { useLiveProduct } from '@/hooks/stock/use-live-product';
import { t } from '@/lib/text';

import { AdjustSheet } from './AdjustSheet';
import { FigureStrip } from './FigureStrip';
import { KindFilter } from './history/KindFilter';
import { MoveList } from './history/MoveList';
import { LevelPill } from './LevelPill';
import { NameAndCode } from './NameAndCode';
import { OpenOrders } from './OpenOrders';
import { ProductThumb } from './ProductThumb';

/** One product's figures, the orders that hold it, and how it came to them. */
export function ProductStock({ product: saved }: { product: VendorProduct }): ReactElement {
  const product = useLiveProduct(saved);
  const [kind, setKind] = useState<MoveKind>();
  const [adjusting, setAdjusting] = useState(false);
  const short = shortBy(product.onHand, product.committed);

  const header = (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <ProductThumb product={product} />
        <NameAndCode name={product.name} details={[product.sku, product.barcode]} />
        <View>
          <LevelPill product={product} />
        </View>
      </View>
      <FigureStrip now={product} />
      {short > 0 && (
        <Notice
          tone="warning"
          title={t('stock.product.short', { units: short })}
          message={t('stock.product.shortHint')}
        />
      )}
      <Button label={t('stock.adjust.open')} onPress={() => setAdjusting(true)} />
      {product.committed > 0 && <OpenOrders product={product} />}
      <SectionTitle
        title={t('stock.history.title')}
        action={<KindFilter kind={kind} onChange={setKind} />}
      />
    </View>
  );

  return (
    <>
      <MoveList productId={product.id} kind={kind} header={header} />
      {adjusting && (
        <AdjustSheet product={saved} historyLink={false} onClose={() => setAdjusting(false)} />
      )}
    </>
  );
}
