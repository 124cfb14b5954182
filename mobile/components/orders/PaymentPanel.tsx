import type { Order, RouteInput } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Button, Card, ErrorNotice, IconDisc, Notice, Text, View } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { useConfig } from '@/hooks/use-config';
import { useDates } from '@/hooks/use-dates';
import { useMoney } from '@/hooks/use-money';
import { useSecondsLeft } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { countdownText } from '@/lib/dates';
import { t } from '@/lib/text';

type Payment = RouteInput<'POST /orders/:id/pay'>['body'];

// Constants, so that the request under way can be told by its body.
const PAY: Payment = {};
const USE_CASH: Payment = { payMethod: 'cod' };
const DECLINE: Payment = { outcome: 'failed' };

function Deadline({ payBy }: { payBy: string }): ReactElement {
  const dates = useDates();
  const time = countdownText(useSecondsLeft(payBy));
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="time-outline" size={44} color="warning" fill="warning-tint" />
      <View className="flex-1">
        <Text variant="section">{t('orders.payment.timeLeft', { time })}</Text>
        <Text variant="caption">{t('orders.payment.deadline', { time: dates.time(payBy) })}</Text>
      </View>
    </View>
  );
}

export function PaymentPanel({ order, payBy }: { order: Order; payBy: string }): ReactElement {
  const money = useMoney();
  const online = useOnline();
  const { demo } = useConfig();
  const pay = useApiAction('POST /orders/:id/pay');
  const wasDeclined = order.payStatus === 'failed';
  const amount = money.format(order.total);

  const sending = (body: Payment): { busy: boolean; disabled: boolean; onPress: () => void } => {
    const busy = pay.isPending && pay.variables.body === body;
    return {
      busy,
      disabled: !online || (pay.isPending && !busy),
      onPress: () => pay.mutate({ params: { id: order.id }, body }),
    };
  };

  return (
    <Card>
      <Deadline payBy={payBy} />
      {wasDeclined && (
        <Notice
          tone="danger"
          title={t('orders.payment.declined')}
          message={t('orders.payment.declinedHint')}
        />
      )}
      <ErrorNotice error={pay.error} />
      <Button
        label={wasDeclined ? t('orders.payment.retry') : t('orders.payment.pay', { amount })}
        {...sending(PAY)}
      />
      <Button variant="secondary" label={t('orders.payment.useCash')} {...sending(USE_CASH)} />
      {demo && (
        <Button
          variant="link"
          size="small"
          label={t('orders.payment.decline')}
          {...sending(DECLINE)}
        />
      )}
    </Card>
  );
}
