import type { Order, PayStatus } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { AmountRow, SectionBand, StatePill, Text, type Tone, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { hasEnded } from '@/lib/order-progress';
import { t } from '@/lib/text';

const PAY_TONES: Record<PayStatus, Tone> = {
  pending: 'waiting',
  paid: 'success',
  failed: 'danger',
  refunded: 'info',
};

function PayPill({ order }: { order: Order }): ReactElement {
  const { payStatus, payMethod } = order;
  const isUnpaid = payStatus === 'pending' || payStatus === 'failed';
  if (isUnpaid && hasEnded(order))
    return <StatePill label={t('orders.payment.notCharged')} tone="neutral" />;
  if (isUnpaid && payMethod === 'cod')
    return <StatePill label={t('orders.payment.atTheDoor')} tone="neutral" />;
  return <StatePill label={t(`orders.payment.status.${payStatus}`)} tone={PAY_TONES[payStatus]} />;
}

export function OrderAmounts({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  return (
    <>
      <SectionBand title={t('orders.payment.title')} />
      <View className="gap-2 p-4">
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {t(`orders.payment.${order.payMethod}`)}
          </Text>
          <PayPill order={order} />
        </View>
        <AmountRow label={t('common.subtotal')} value={money.format(order.subtotal)} />
        <AmountRow label={t('common.deliveryFee')} value={money.format(order.deliveryFee)} />
        <AmountRow total label={t('common.total')} value={money.format(order.total)} />
      </View>
    </>
  );
}
