import type { Dashboard } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FigureTile, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { figureText, t } from '@/lib/text';

export function DashboardFigures({ figures }: { figures: Dashboard }): ReactElement {
  const money = useMoney();
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <FigureTile
          corner="figure-1"
          label={t('dashboard.ordersToday')}
          value={figureText(figures.ordersToday)}
          note={t('dashboard.ordersTodayNote')}
          onPress={() => router.navigate('/sell/all-orders')}
        />
        <FigureTile
          corner="figure-2"
          label={t('dashboard.pending')}
          value={figureText(figures.pendingOrders)}
          note={t('dashboard.pendingNote')}
          onPress={() => router.navigate('/sell/orders?tab=new')}
        />
      </View>
      <View className="flex-row gap-3">
        <FigureTile
          corner="figure-3"
          label={t('dashboard.lowStock')}
          value={figureText(figures.lowStock)}
          note={t('dashboard.lowStockNote')}
          onPress={() => router.navigate('/sell/stock?level=low')}
        />
        <FigureTile
          corner="figure-4"
          label={t('dashboard.revenue')}
          value={money.format(figures.revenue7Days)}
          note={t('dashboard.revenueNote')}
          onPress={() => router.navigate('/sell/money')}
        />
      </View>
    </View>
  );
}
