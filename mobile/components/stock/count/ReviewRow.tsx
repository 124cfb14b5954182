import type { CountedLine } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { IconButton, Notice, Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { changeText } from '@/lib/stock/figures';
import { t } from '@/lib/text';

import { NameAndCode } from '../NameAndCode';

interface ReviewRowProps {
  line: CountedLine;
  onRecount: (line: CountedLine) => void;
}

export function ReviewRow({ line, onRecount }: ReviewRowProps): ReactElement {
  const { name, expected, counted, difference, value, stale } = line;
  const money = useMoney();
  const moves = line.movesSince
    .map(({ kind, onHandDelta }) => `${t(`stock.kinds.${kind}`)}\u00a0${changeText(onHandDelta)}`)
    .join(', ');
  const color = difference === 0 || stale ? 'ink-soft' : difference > 0 ? 'success' : 'danger';
  return (
    <View role="group" aria-label={name} className="gap-2 border-b border-field py-2">
      <View className="-mr-2 flex-row items-center gap-2">
        <NameAndCode name={name} details={[t('stock.review.figures', { expected, counted })]} />
        <View className="items-end">
          <Text variant="section" color={color} className={stale ? 'line-through' : ''}>
            {changeText(difference)}
          </Text>
          {value ? <Text variant="caption">{changeText(value, money.format)}</Text> : null}
        </View>
        <IconButton
          icon="refresh"
          fill="field"
          label={t('stock.review.recountOf', { name })}
          onPress={() => onRecount(line)}
        />
      </View>
      {(stale || moves !== '') && (
        <Notice
          tone={stale ? 'warning' : 'waiting'}
          title={moves && t('stock.review.movesSince', { moves })}
          message={t(stale ? 'stock.review.staleLine' : 'stock.review.movesSinceHint')}
        />
      )}
    </View>
  );
}
