import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/constants/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink-body' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

export function IconDisc({
  name,
  size = 36,
  color = 'brand-deep',
  fill = 'field',
}: IconProps & { fill?: ColorName }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
