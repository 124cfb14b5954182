import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import type { Figures } from '@/lib/stock/figures';
import { figureText, t } from '@/lib/text';

interface FigureCellProps {
  label: string;
  now: number;
  after?: number;
}

function FigureCell({ label, now, after = now }: FigureCellProps): ReactElement {
  const changes = after !== now;
  const spoken = changes
    ? t('stock.figureBecomes', { label, now, after })
    : t('stock.figureIs', { label, now });
  return (
    <View accessible role="group" aria-label={spoken} className="grow items-center px-1">
      <Text variant="caption">{label}</Text>
      <View className="flex-row items-baseline gap-1">
        {changes && <Text color="ink-soft">{`${figureText(now)} →`}</Text>}
        <Text variant="headline" color={changes ? 'brand' : 'ink'}>
          {figureText(after)}
        </Text>
      </View>
    </View>
  );
}

/** The three figures, and what a change that is not saved yet would make of them. */
export function FigureStrip({ now, after }: { now: Figures; after?: Figures }): ReactElement {
  return (
    <View className="flex-row flex-wrap rounded-xl border border-seller-line bg-seller-fill py-2">
      <FigureCell label={t('stock.onHand')} now={now.onHand} after={after?.onHand} />
      <FigureCell label={t('stock.committed')} now={now.committed} />
      <FigureCell label={t('stock.forSale')} now={now.stock} after={after?.stock} />
    </View>
  );
}
