import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';

export function ChangeList({ changes }: { changes: string[] }): ReactElement {
  return (
    <View role="list" className="gap-1 self-stretch">
      {changes.map((change, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text aria-hidden>•</Text>
          <Text color="ink" className="flex-1">
            {change}
          </Text>
        </View>
      ))}
    </View>
  );
}
