import type { Earnings, Settlement } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { FigureTile, Header, PagedList, Screen, SectionTitle, View } from '@/components/kit';
import { useApiList, useApiQuery } from '@/hooks/use-api-query';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

import { SettlementCard } from './SettlementCard';

type Payee = Settlement['payeeType'];

interface MoneyOverviewProps {
  payee: Payee;
  onOpen: (settlementId: string) => void;
}

function EarningsTiles({ payee, earnings }: { payee: Payee; earnings?: Earnings }): ReactElement {
  const money = useMoney();
  const tile = (figure: keyof Earnings): { variant: 'money'; label: string; value: string } => ({
    variant: 'money',
    label: t(`money.${figure}`),
    value: earnings ? money.format(earnings[figure]) : '–',
  });
  return (
    <>
      <View className="flex-row gap-3">
        <FigureTile {...tile('today')} corner="money-1" />
        <FigureTile {...tile('thisWeek')} corner="money-2" />
      </View>
      <View className="flex-row gap-3">
        <FigureTile {...tile('unpaid')} corner="money-3" />
        {payee === 'partner' && (
          <FigureTile {...tile('cashCollected')} note={t('money.cashNote')} corner="money-4" />
        )}
      </View>
    </>
  );
}

/** A vendor's Money tab, and a partner's Earnings. */
export function MoneyOverview({ payee, onOpen }: MoneyOverviewProps): ReactElement {
  const earnings = useApiQuery('GET /earnings');
  const settlements = useApiList('GET /settlements');
  return (
    <Screen
      background="canvas"
      header={<Header title={t(`money.${payee}.title`)} subtitle={t(`money.${payee}.subtitle`)} />}
    >
      <PagedList
        query={settlements}
        onRefresh={earnings.refetch}
        keyOf={({ id }) => id}
        renderItem={(settlement) => (
          <SettlementCard settlement={settlement} onPress={() => onOpen(settlement.id)} />
        )}
        header={
          <>
            <EarningsTiles payee={payee} earnings={earnings.data} />
            <SectionTitle title={t('money.settlements')} subtitle={t('money.settlementsHint')} />
          </>
        }
        empty={{ icon: 'wallet-outline', title: t('money.empty'), message: t('money.emptyHint') }}
      />
    </Screen>
  );
}
