import type { Order } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Icon, Picture, Text, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { useMoney } from '@/hooks/use-money';
import { photoSource } from '@/lib/api';
import { hasEnded } from '@/lib/order-progress';
import { t } from '@/lib/text';

import { countUnits, orderSummary } from './order-text';
import { OrderPill } from './OrderPill';

/** Looks like a button, though the whole card is the control. */
function NextStep({ mustPay }: { mustPay: boolean }): ReactElement {
  const color = mustPay ? 'surface' : 'brand-deep';
  return (
    <View
      className={`flex-row items-center justify-center gap-1.5 rounded-full py-2 ${mustPay ? 'bg-brand' : 'bg-brand-tint'}`}
    >
      <Icon name={mustPay ? 'card-outline' : 'navigate-outline'} size={16} color={color} />
      <Text variant="label" color={color}>
        {t(mustPay ? 'orders.payment.payNow' : 'orders.track')}
      </Text>
    </View>
  );
}

/** An order as its customer sees it in a list. */
export function PurchaseCard({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  const dates = useDates();
  const [first, ...others] = order.items;
  const name = first?.name ?? '';
  return (
    <Card onPress={() => router.navigate(`/shop/order/${order.id}`)}>
      <View className="flex-row items-center gap-2">
        <Text variant="section" numberOfLines={1} className="flex-1">
          {order.storeName}
        </Text>
        <OrderPill order={order} />
      </View>
      <View className="flex-row items-center gap-3">
        <Picture uri={photoSource(first?.photo, 'thumb')?.uri} className="h-14 w-14 rounded-lg" />
        <View className="flex-1">
          <Text color="ink" numberOfLines={2}>
            {others.length > 0 ? t('orders.andMore', { name, count: others.length }) : name}
          </Text>
          <Text variant="caption">{orderSummary(order.number, countUnits(order.items))}</Text>
          <Text variant="caption">{dates.dateTime(order.createdAt)}</Text>
        </View>
        <Text variant="section">{money.format(order.total)}</Text>
      </View>
      {!hasEnded(order) && <NextStep mustPay={order.payBy !== null} />}
    </Card>
  );
}
