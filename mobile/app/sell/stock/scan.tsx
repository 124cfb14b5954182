import type { VendorProduct } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Header, Screen } from '@/components/kit';
import { AdjustSheet } from '@/components/stock/AdjustSheet';
import { QuickMoveBar } from '@/components/stock/QuickMoveBar';
import { ScannedProducts } from '@/components/stock/ScannedProducts';
import { CodeSearch } from '@/components/stock/scanner/CodeSearch';
import { StockList } from '@/components/stock/StockList';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { useCodeLookup } from '@/hooks/stock/use-code-lookup';
import { t } from '@/lib/text';

const SCANS_SHOWN = 8;

export default function Scan(): ReactElement {
  const search = useSearchText();
  const [scanned, setScanned] = useState<VendorProduct[]>([]);
  const [adjusting, setAdjusting] = useState<VendorProduct | null>(null);
  const lookup = useCodeLookup(search.setText, (product) =>
    setScanned((earlier) =>
      [product, ...earlier.filter(({ id }) => id !== product.id)].slice(0, SCANS_SHOWN),
    ),
  );

  const header = (
    <Header title={t('stock.scan.title')} subtitle={t('stock.scan.subtitle')} back="/sell/stock">
      <CodeSearch
        ready
        label={t('stock.scan.box')}
        search={search}
        lookup={lookup}
        paused={adjusting !== null}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={<QuickMoveBar />}>
      {search.q ? (
        <StockList q={search.q} onOpen={setAdjusting} />
      ) : (
        <ScannedProducts products={scanned} onOpen={setAdjusting} />
      )}
      {adjusting && <AdjustSheet product={adjusting} onClose={() => setAdjusting(null)} />}
    </Screen>
  );
}
