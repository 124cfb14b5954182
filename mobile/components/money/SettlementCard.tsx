import type { Settlement } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { AmountRow, Card, Icon, StatePill, Text, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

interface SettlementCardProps {
  settlement: Settlement;
  onPress?: () => void;
}

export function SettlementCard({ settlement, onPress }: SettlementCardProps): ReactElement {
  const money = useMoney();
  const dates = useDates();
  const { periodStart, periodEnd, orderIds, status, paidAt, payeeType } = settlement;
  const facts = [
    t('money.orders', { count: orderIds.length }),
    paidAt && t('money.paidOn', { date: dates.date(paidAt) }),
  ];
  const row = (amount: 'gross' | 'commission' | 'net' | 'cashCollected'): ReactElement => (
    <AmountRow
      label={t(`money.${amount}`)}
      value={money.format(settlement[amount])}
      color={amount === 'net' ? 'success' : 'ink'}
    />
  );
  return (
    <Card variant="seller" className="gap-1.5 p-4" onPress={onPress}>
      <View className="mb-1 flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="label">
            {t('money.period', { start: dates.day(periodStart), end: dates.day(periodEnd) })}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        <StatePill
          label={t(`money.status.${status}`)}
          tone={status === 'paid' ? 'success' : 'waiting'}
        />
        {onPress && <Icon name="chevron-forward" size={16} color="outline" />}
      </View>
      {payeeType === 'vendor' && row('gross')}
      {payeeType === 'vendor' && row('commission')}
      {row('net')}
      {payeeType === 'partner' && row('cashCollected')}
    </Card>
  );
}
