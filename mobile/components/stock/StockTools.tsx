import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconDisc, type IconName, Tappable, Text, View } from '@/components/kit';
import { t } from '@/lib/text';
import { useCountSheet } from '@/stores/count-sheet';
import { useDeliveryDraft } from '@/stores/delivery-draft';

interface ToolProps {
  name: 'receive' | 'count' | 'reorder' | 'import' | 'value';
  icon: IconName;
  href: Href;
  inProgress?: boolean;
}

function Tool({ name, icon, href, inProgress = false }: ToolProps): ReactElement {
  const label = t(`stock.tools.${name}`);
  return (
    <Tappable
      aria-label={inProgress ? t('stock.tools.inProgress', { label }) : label}
      onPress={() => router.navigate(href)}
      className="min-w-14 grow items-center gap-1"
    >
      <View className="relative">
        <IconDisc name={icon} size={40} fill="seller-ground" />
        {inProgress && (
          <View className="absolute -right-0.5 -top-0.5 h-3.5 w-3.5 rounded-full border-2 border-surface bg-brand" />
        )}
      </View>
      <Text variant="caption" weight="semibold" color="ink-body">
        {label}
      </Text>
    </Tappable>
  );
}

export function StockTools(): ReactElement {
  const receiving = useDeliveryDraft((draft) => draft.lines.length > 0);
  const counting = useCountSheet((sheet) => sheet.products.length > 0);
  return (
    <View className="flex-row flex-wrap gap-y-2">
      <Tool
        name="receive"
        icon="download-outline"
        href="/sell/stock/receive"
        inProgress={receiving}
      />
      <Tool name="count" icon="clipboard-outline" href="/sell/stock/count" inProgress={counting} />
      <Tool name="reorder" icon="repeat-outline" href="/sell/stock/reorder" />
      <Tool name="import" icon="document-text-outline" href="/sell/import" />
      <Tool name="value" icon="pie-chart-outline" href="/sell/stock/value" />
    </View>
  );
}
