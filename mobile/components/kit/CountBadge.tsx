import type { ReactElement } from 'react';
import { View } from './elements';
import { Text } from './Text';

/** Sits over an icon, placed by `className`. Nothing shows for zero. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={`absolute min-w-5 items-center rounded-full border border-surface bg-brand px-1 py-px ${className}`}
    >
      <Text variant="caption" weight="semibold" color="surface">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
