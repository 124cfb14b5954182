import type { ReactElement } from 'react';
import { View } from './elements';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function StatePill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { text, fill } = TONES[tone];
  // The outer row keeps the pill as narrow as its label, in a row or a column alike.
  return (
    <View className="flex-row">
      <View className={`shrink rounded-full px-2.5 py-1 bg-${fill}`}>
        <Text variant="caption" weight="semibold" color={text} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
