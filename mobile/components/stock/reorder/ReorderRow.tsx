import type { ReorderLine } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Tappable, Text, View } from '@/components/kit';
import { forecastText } from '@/lib/stock/reorder';
import { figureText, t } from '@/lib/text';

import { NameAndCode } from '../NameAndCode';

export function ReorderRow({ line }: { line: ReorderLine }): ReactElement {
  const { productId, name, stock, suggested } = line;
  return (
    <Tappable
      onPress={() => router.navigate(`/sell/stock/${productId}`)}
      className="min-h-16 flex-row items-center gap-3 border-b border-field py-2"
    >
      <NameAndCode name={name} details={[t('stock.reorder.left', { stock }), forecastText(line)]} />
      {suggested ? (
        <View className="min-w-16 items-center rounded-xl border border-seller-line bg-seller-ground px-2 py-1">
          <Text variant="subtitle" weight="bold">
            {figureText(suggested)}
          </Text>
          <Text variant="caption">{t('stock.reorder.toOrder')}</Text>
        </View>
      ) : null}
    </Tappable>
  );
}
