import type { CountedLine } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { AmountRow, CountTile, Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import type { CountReview } from '@/lib/stock/count-review';
import { changeText } from '@/lib/stock/figures';
import { t } from '@/lib/text';
import { useCountSheet } from '@/stores/count-sheet';

import { DraftList } from '../DraftList';
import { RecountSheet } from './RecountSheet';
import { ReviewRow } from './ReviewRow';

function Totals({ review }: { review: CountReview }): ReactElement {
  const money = useMoney();
  const untouched = useCountSheet((sheet) => sheet.products.length) - review.lines.length;
  return (
    <View className="gap-2 border-b border-line pb-3">
      <View className="mb-1 flex-row gap-2">
        <CountTile label={t('stock.review.matching')} count={review.matching} tone="success" />
        <CountTile label={t('stock.review.differing')} count={review.differing} tone="waiting" />
        <CountTile label={t('stock.review.stale')} count={review.stale} tone="warning" />
      </View>
      <AmountRow label={t('stock.review.value')} value={changeText(review.value, money.format)} />
      {review.withoutCost > 0 && (
        <Text variant="caption">
          {t('stock.review.withoutCost', { count: review.withoutCost })}
        </Text>
      )}
      {untouched > 0 && (
        <Text variant="caption">{t('stock.review.untouched', { count: untouched })}</Text>
      )}
    </View>
  );
}

export function ReviewList({ review }: { review: CountReview }): ReactElement {
  const [recounting, setRecounting] = useState<CountedLine | null>(null);
  return (
    <>
      <DraftList
        items={review.lines}
        keyOf={(line) => line.productId}
        renderItem={(item) => <ReviewRow line={item} onRecount={setRecounting} />}
        header={<Totals review={review} />}
      />
      {recounting && <RecountSheet line={recounting} onClose={() => setRecounting(null)} />}
    </>
  );
}
