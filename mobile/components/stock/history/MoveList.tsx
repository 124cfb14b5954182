import type { MoveKind } from '@marketplace/contract/stock-rules';
import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/components/kit';
import { DayHeading } from '@/components/vendor/DayHeading';
import { useLongList } from '@/hooks/stock/use-long-list';
import { t } from '@/lib/text';

import { MoveRow } from './MoveRow';

interface MoveListProps {
  productId?: string;
  batchId?: string;
  kind?: MoveKind;
  header?: ReactNode;
}

export function MoveList({ header, ...filter }: MoveListProps): ReactElement {
  const place = filter.batchId ? 'batch' : filter.productId ? 'product' : 'store';
  const list = useLongList('history', 'GET /stock-moves', filter);
  const moves = list.data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <PagedList
      query={list}
      onRowsInView={list.showRows}
      gap={0}
      header={header}
      keyOf={(move) => move.id}
      renderItem={(move, index) => (
        <>
          {place !== 'batch' && <DayHeading at={move.at} above={moves[index - 1]?.at} />}
          <MoveRow move={move} place={place} />
        </>
      )}
      empty={{
        icon: 'time-outline',
        title: t(filter.kind ? 'stock.history.noneOfKind' : 'stock.history.none'),
        message: filter.kind ? undefined : t('stock.history.noneHint'),
      }}
    />
  );
}
