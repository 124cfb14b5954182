import type { VendorProduct } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StatePill, Tappable, Text, View } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

import { DashboardPanel } from './DashboardPanel';

function LowRow({ product: { id, name, stock } }: { product: VendorProduct }): ReactElement {
  return (
    <Tappable
      onPress={() => router.navigate(`/sell/stock/${id}`)}
      className="relative min-h-12 flex-row items-center gap-3 overflow-hidden rounded-lg border border-line bg-surface py-2 pl-4 pr-3"
    >
      <View className="absolute inset-y-0 left-0 w-1.5 bg-brand" />
      <Text variant="label" numberOfLines={2} className="flex-1">
        {name}
      </Text>
      <View>
        <StatePill
          tone={stock === 0 ? 'danger' : 'waiting'}
          label={stock === 0 ? t('dashboard.soldOut') : t('stock.reorder.left', { stock })}
        />
      </View>
    </Tappable>
  );
}

export function LowStockPanel(): ReactElement {
  const low = useApiQuery('GET /vendor/products', { query: { level: 'low', limit: 5 } });
  return (
    <DashboardPanel
      title={t('dashboard.lowPanel')}
      query={low}
      renderItem={(product) => <LowRow key={product.id} product={product} />}
      empty={t('stock.noneAt.low')}
      all={{ href: '/sell/stock?level=low', spokenLabel: t('dashboard.seeAllLow') }}
    />
  );
}
