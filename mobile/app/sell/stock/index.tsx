import type { VendorProduct } from '@marketplace/contract';
import { stockLevels } from '@marketplace/contract/stock-rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Header, IconButton, Screen, View } from '@/components/kit';
import { AdjustSheet } from '@/components/stock/AdjustSheet';
import { LevelTiles } from '@/components/stock/LevelTiles';
import { QuickMoveBar } from '@/components/stock/QuickMoveBar';
import { CodeSearch } from '@/components/stock/scanner/CodeSearch';
import { StockList } from '@/components/stock/StockList';
import { StockTools } from '@/components/stock/StockTools';
import { useSearchText } from '@/hooks/catalog/use-search-text';
import { useCodeLookup } from '@/hooks/stock/use-code-lookup';
import { t } from '@/lib/text';

export default function Stock(): ReactElement {
  const params = useLocalSearchParams<{ level?: string }>();
  const level = stockLevels.find((one) => one === params.level);
  const search = useSearchText();
  const [adjusting, setAdjusting] = useState<VendorProduct | null>(null);
  const lookup = useCodeLookup(search.setText, setAdjusting);

  const header = (
    <Header
      title={t('stock.title')}
      subtitle={t('stock.subtitle')}
      back="/sell/products"
      action={
        <>
          <IconButton
            icon="time-outline"
            label={t('stock.history.title')}
            onPress={() => router.navigate('/sell/stock/history')}
          />
          <IconButton
            icon="scan-outline"
            label={t('stock.scan.title')}
            onPress={() => router.navigate('/sell/stock/scan')}
          />
        </>
      }
    >
      <CodeSearch
        label={t('products.search')}
        search={search}
        lookup={lookup}
        paused={adjusting !== null}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={<QuickMoveBar />}>
      <StockList
        q={search.q}
        level={level}
        onOpen={setAdjusting}
        header={
          <View className="gap-3 border-b border-line pb-3">
            <LevelTiles level={level} onChange={(next) => router.setParams({ level: next })} />
            {!search.q && <StockTools />}
          </View>
        }
      />
      {adjusting && (
        <AdjustSheet key={adjusting.id} product={adjusting} onClose={() => setAdjusting(null)} />
      )}
    </Screen>
  );
}
