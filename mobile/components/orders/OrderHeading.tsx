import type { Order } from '@marketplace/contract';
import type { ReactElement, ReactNode } from 'react';

import { Heading, Text, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';

import { OrderPill } from './OrderPill';

interface OrderHeadingProps {
  order: Order;
  title: string;
  /** What needs the reader's attention now. */
  children: ReactNode;
}

export function OrderHeading({ order, title, children }: OrderHeadingProps): ReactElement {
  const dates = useDates();
  return (
    <View className="gap-3 p-4">
      <View aria-live="polite" className="gap-2">
        <View className="flex-row items-center justify-between gap-2">
          <OrderPill order={order} />
          <Text variant="caption">{dates.dateTime(order.createdAt)}</Text>
        </View>
        <Heading variant="headline">{title}</Heading>
      </View>
      {children}
    </View>
  );
}
