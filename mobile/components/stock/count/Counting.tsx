import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  Header,
  Notice,
  Screen,
  SegmentedControl,
  SwapWhenDrawn,
  Text,
  View,
} from '@/components/kit';
import { countViews, useCountFinder } from '@/hooks/stock/use-count-finder';
import { t } from '@/lib/text';
import { endCount } from '@/stores/count-draft';
import { useCountSheet } from '@/stores/count-sheet';
import { confirm } from '@/stores/overlays';

import { DraftList } from '../DraftList';
import { CodeSearch } from '../scanner/CodeSearch';
import { CountFooter } from './CountFooter';
import { CountRow } from './CountRow';

async function discard(): Promise<void> {
  const sure = await confirm({
    title: t('stock.count.discardQuestion'),
    message: t('stock.count.discardMessage'),
    confirmLabel: t('common.discard'),
    destructive: true,
  });
  if (sure) endCount();
}

function Hairline(): ReactElement {
  return <View className="h-px bg-field" />;
}

export function Counting(): ReactElement {
  const { scope, products, recount } = useCountSheet();
  const { search, view, setView, shown, lastScanned, lookup } = useCountFinder(products);

  const header = (
    <Header
      title={t(recount ? 'stock.count.recountTitle' : 'stock.count.title')}
      subtitle={scope}
      back="/sell/stock"
      action={
        <Button
          size="small"
          variant="link"
          label={t('common.discard')}
          onPress={() => void discard()}
        />
      }
    >
      <CodeSearch label={t('stock.scan.box')} search={search} lookup={lookup} />
    </Header>
  );

  const aboveRows = recount ? (
    <Notice
      tone="warning"
      title={t('stock.count.staleTitle', { count: products.length })}
      message={t('stock.count.staleMessage')}
    />
  ) : (
    <SegmentedControl
      label={t('stock.count.show')}
      options={countViews.map((value) => ({ value, label: t(`stock.count.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen
      header={header}
      footer={<CountFooter total={products.length} onFind={search.setText} />}
    >
      {lastScanned && !search.q && (
        <View
          role="group"
          aria-label={t('stock.count.justScanned')}
          className="border-b border-seller-line bg-seller-ground px-4 pt-2"
        >
          <Text variant="caption" weight="semibold" color="brand-deep">
            {t('stock.count.justScanned')}
          </Text>
          <CountRow product={lastScanned} />
        </View>
      )}
      <SwapWhenDrawn>
        <DraftList
          items={shown}
          search={search.q}
          keyOf={([id]) => id}
          renderItem={(item, index) => (
            <>
              {index > 0 && <Hairline />}
              <CountRow product={item} />
            </>
          )}
          header={search.q ? null : aboveRows}
          empty={
            <EmptyState
              icon="clipboard-outline"
              title={t(`stock.count.emptyViews.${search.q ? 'all' : view}`)}
            />
          }
        />
      </SwapWhenDrawn>
    </Screen>
  );
}
