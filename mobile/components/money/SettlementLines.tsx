import type { SettlementLine } from '@marketplace/contract';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Header, QueryView, Screen, Text, View, VirtualList } from '@/components/kit';
import { orderName } from '@/components/orders/order-text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useDates } from '@/hooks/use-dates';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

import { SettlementCard } from './SettlementCard';

interface SettlementLinesProps {
  id: string;
  back: Href;
  onOpenOrder?: (orderId: string) => void;
}

function LineRow({ line, onPress }: { line: SettlementLine; onPress?: () => void }): ReactElement {
  const { format } = useMoney();
  const dates = useDates();
  const { gross, commission, cashCollected } = line;
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <View className="flex-1">
        <Text variant="label">{orderName(line.orderNumber)}</Text>
        <Text variant="caption">{dates.dateTime(line.deliveredAt)}</Text>
        {commission > 0 && (
          <Text variant="caption">
            {t('money.lineSum', { gross: format(gross), commission: format(commission) })}
          </Text>
        )}
        {cashCollected > 0 && (
          <Text variant="caption">{t('money.lineCash', { amount: format(cashCollected) })}</Text>
        )}
      </View>
      <Text variant="section" color="success">
        {format(line.net)}
      </Text>
    </Card>
  );
}

/** One settlement, with a line for each of its orders. */
export function SettlementLines({ id, back, onOpenOrder }: SettlementLinesProps): ReactElement {
  const query = useApiQuery('GET /settlements/:id', { params: { id } });
  return (
    <Screen background="canvas" header={<Header title={t('money.settlement')} back={back} />}>
      <QueryView query={query}>
        {(settlement) => (
          <VirtualList
            items={settlement.lines}
            keyOf={({ orderId }) => orderId}
            renderItem={(item) => (
              <View className="pt-3">
                <LineRow line={item} onPress={onOpenOrder && (() => onOpenOrder(item.orderId))} />
              </View>
            )}
            header={<SettlementCard settlement={settlement} />}
            firstRows={8}
            paddingVertical={16}
            paddingHorizontal={16}
            background="canvas"
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
