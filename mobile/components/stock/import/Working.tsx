import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Text, View } from '@/components/kit';
import { colors } from '@/constants/tokens';

interface WorkingProps {
  label: string;
  detail?: string;
  /** Kept out of the live region, so that it can change often without being read out. */
  children?: ReactNode;
}

export function Working({ label, detail, children }: WorkingProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-6 p-6">
      <View role="status" aria-live="polite" className="items-center gap-2 self-stretch">
        <ActivityIndicator aria-hidden size="large" color={colors.brand} />
        <Text variant="section" numberOfLines={2} className="text-center">
          {label}
        </Text>
        {detail ? <Text className="text-center">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
