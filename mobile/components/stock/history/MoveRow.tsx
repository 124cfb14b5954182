import type { StockMove } from '@marketplace/contract';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, IconDisc, StatePill, Tappable, Text, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { changeText } from '@/lib/stock/figures';
import { t } from '@/lib/text';

import { KIND_ICONS } from './kind-icons';

/** Where the row is shown, which settles what it need not repeat and where it leads. */
export type MovePlace = 'store' | 'product' | 'batch';

function linkOf(move: StockMove, place: MovePlace): Href | null {
  if (place === 'batch') return `/sell/stock/${move.productId}`;
  if (move.batchId) return `/sell/stock/batch/${move.batchId}`;
  return move.orderNumber === null ? null : `/sell/order/${move.orderId}`;
}

function causeOf({ orderId, orderNumber, by }: StockMove): string | null {
  if (!orderId) return by === 'operator' ? t('stock.history.byOperator') : null;
  if (orderNumber === null) return t('stock.history.unpaidOrder');
  return t('stock.history.order', { number: String(orderNumber) });
}

function Change({ move }: { move: StockMove }): ReactElement {
  const inOrders = move.onHandDelta === 0 && move.committedDelta !== 0;
  const change = inOrders ? move.committedDelta : move.onHandDelta;
  const color = inOrders || change === 0 ? 'ink-body' : change > 0 ? 'success' : 'danger';
  return (
    <View className="items-end">
      <Text variant="section" color={color} className={move.undone ? 'line-through' : ''}>
        {changeText(change)}
      </Text>
      <Text variant="caption">
        {t(inOrders ? 'stock.history.unitInOrders' : 'stock.history.unitOnHand')}
      </Text>
    </View>
  );
}

export function MoveRow({ move, place }: { move: StockMove; place: MovePlace }): ReactElement {
  const dates = useDates();
  const href = linkOf(move, place);
  const kind = t(`stock.kinds.${move.kind}`);
  const when = [dates.time(move.at), causeOf(move)];
  const details = { store: [kind, ...when], product: when, batch: [] }[place].filter(Boolean);
  return (
    <Tappable
      disabled={!href}
      onPress={() => href && router.navigate(href)}
      className="flex-row items-center gap-2 border-b border-field py-3"
    >
      <View className="mr-1 self-start">
        <IconDisc name={KIND_ICONS[move.kind]} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={2}>
              {place === 'product' ? kind : move.productName}
            </Text>
            {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
          </View>
          <Change move={move} />
        </View>
        {move.note && place !== 'batch' ? <Text numberOfLines={2}>{move.note}</Text> : null}
        <Text variant="caption" color="ink-body">
          {t('stock.allFigures', {
            onHand: move.onHandAfter,
            committed: move.committedAfter,
            stock: move.stockAfter,
          })}
        </Text>
        {move.undone && place !== 'batch' && <StatePill tone="neutral" label={t('stock.undone')} />}
      </View>
      <View className={href ? 'opacity-100' : 'opacity-0'}>
        <Icon name="chevron-forward" size={16} color="outline" />
      </View>
    </Tappable>
  );
}
