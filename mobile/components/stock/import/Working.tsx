import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/kit';
import { colors } from '@/constants/tokens';

export function Working({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <View role="status" aria-live="polite" className="grow items-center justify-center gap-2 p-6">
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Text variant="section" numberOfLines={2} className="text-center">
        {label}
      </Text>
      {detail ? <Text className="text-center">{detail}</Text> : null}
    </View>
  );
}
