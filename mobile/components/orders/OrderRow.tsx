import type { Order } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Text, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { useMoney } from '@/hooks/use-money';

import { countUnits, orderSummary } from './order-text';
import { OrderPill } from './OrderPill';

/** An order as its vendor sees it in a list. */
export function OrderRow({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  const dates = useDates();
  const [initial = '#'] = order.customerName;
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => router.navigate(`/sell/order/${order.id}`)}
    >
      <View
        aria-hidden
        className="h-10 w-10 items-center justify-center rounded-full bg-brand-tint"
      >
        <Text variant="section" color="brand-deep">
          {initial.toUpperCase()}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {order.customerName}
        </Text>
        <Text variant="caption">{orderSummary(order.number, countUnits(order.items))}</Text>
        <Text variant="caption">{dates.dateTime(order.createdAt)}</Text>
      </View>
      <View className="items-end gap-1">
        <Text variant="label">{money.format(order.subtotal)}</Text>
        <OrderPill order={order} />
      </View>
    </Card>
  );
}
