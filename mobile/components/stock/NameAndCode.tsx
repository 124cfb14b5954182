import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';

/** A product's name over a line of detail, filling the room that its row leaves. */
export function NameAndCode({
  name,
  details,
}: {
  name: string;
  details: (string | null | undefined)[];
}): ReactElement {
  const detail = details.filter(Boolean).join(' · ');
  return (
    <View className="flex-1">
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      {detail ? (
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
