import { forecast } from '@marketplace/contract/stock-rules';
import type { ReactElement } from 'react';

import { Header, PagedList, Screen } from '@/components/kit';
import { ReorderRow } from '@/components/stock/reorder/ReorderRow';
import { ShareReorder } from '@/components/stock/reorder/ShareReorder';
import { useLongList } from '@/hooks/stock/use-long-list';
import { t } from '@/lib/text';

export default function Reorder(): ReactElement {
  const list = useLongList('reorder', 'GET /vendor/reorder');
  const hasLines = list.data?.pages[0]?.items[0] !== undefined;
  return (
    <Screen
      header={
        <Header
          title={t('stock.reorder.title')}
          subtitle={t('stock.reorder.subtitle', { days: forecast.coverDays })}
          back="/sell/stock"
          action={hasLines && <ShareReorder />}
        />
      }
    >
      <PagedList
        query={list}
        onRowsInView={list.showRows}
        gap={0}
        keyOf={(line) => line.productId}
        renderItem={(line) => <ReorderRow line={line} />}
        empty={{
          icon: 'checkmark',
          tone: 'success',
          title: t('stock.reorder.none'),
          message: t('stock.reorder.noneHint'),
        }}
      />
    </Screen>
  );
}
