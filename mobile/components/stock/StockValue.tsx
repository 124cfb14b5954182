import type { StockSummary } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountRow, FigureTile, Notice, Panel, SettingRow, Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

import { KIND_ICONS } from './history/kind-icons';

function LossRow({ loss }: { loss: StockSummary['losses'][number] }): ReactElement {
  const { kind, withoutCost } = loss;
  const money = useMoney();
  const units = t('stock.receive.units', { count: loss.units });
  return (
    <SettingRow
      icon={KIND_ICONS[kind]}
      label={t(kind === 'count' ? 'stock.value.missingAtCount' : `stock.kinds.${kind}`)}
      detail={
        withoutCost > 0 ? t('stock.value.lossWithoutCost', { units, count: withoutCost }) : units
      }
      trailing={<Text variant="label">{money.format(loss.value)}</Text>}
      onPress={() => router.navigate({ pathname: '/sell/stock/history', params: { kind } })}
    />
  );
}

export function StockValue({ summary }: { summary: StockSummary }): ReactElement {
  const { losses, withoutCost } = summary;
  const money = useMoney();
  const lost = losses.reduce((sum, loss) => sum + loss.value, 0);
  return (
    <>
      <FigureTile
        className="w-full"
        corner="figure-1"
        icon="pie-chart-outline"
        label={t('stock.value.atCost')}
        value={money.format(summary.value)}
        note={t('stock.value.units', { count: summary.units })}
      />
      {withoutCost > 0 && <Notice message={t('stock.value.withoutCost', { count: withoutCost })} />}
      <Panel
        variant="seller"
        title={t('stock.value.losses')}
        subtitle={t('stock.value.lossDays', { days: summary.lossDays })}
      >
        {losses.length === 0 ? (
          <Text>{t('stock.value.noLosses')}</Text>
        ) : (
          <>
            <View>
              {losses.map((loss) => (
                <LossRow key={loss.kind} loss={loss} />
              ))}
            </View>
            <AmountRow total label={t('common.total')} value={money.format(lost)} />
          </>
        )}
      </Panel>
    </>
  );
}
