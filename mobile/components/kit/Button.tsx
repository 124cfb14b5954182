import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@/constants/tokens';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: ['bg-brand', 'surface'],
  secondary: ['border border-outline bg-surface', 'ink'],
  outline: ['border border-brand bg-surface', 'brand'],
  soft: ['bg-brand-tint', 'brand-deep'],
  deep: ['bg-brand-deep', 'surface'],
  link: ['', 'link'],
} satisfies Record<string, [box: string, ColorName]>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Read aloud in place of the label, where the label alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  spokenLabel,
  className = '',
}: ButtonProps): ReactElement {
  const [usualBox, usualColor] = VARIANTS[variant];
  const box = disabled && variant !== 'link' ? 'bg-disabled' : usualBox;
  const color = disabled ? 'ink-soft' : usualColor;
  const small = size === 'small';
  const shape = small ? 'min-h-9 rounded-full px-3.5 py-1' : 'min-h-[52px] rounded-xl px-4 py-2';
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center ${className}`}
    >
      <View className={`relative items-center justify-center ${shape} ${box}`}>
        <View className={`flex-row items-center gap-1.5 ${busy ? 'opacity-0' : 'opacity-100'}`}>
          {icon && <Icon name={icon} size={small ? 16 : 20} color={color} />}
          <Text variant={small ? 'label' : 'section'} color={color} className="shrink text-center">
            {label}
          </Text>
        </View>
        {busy && <ActivityIndicator aria-hidden color={colors[color]} className="absolute" />}
      </View>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a disc of this colour behind the icon. */
  fill?: ColorName;
  /** For a plus or minus, which is tapped in runs. */
  repeats?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  fill,
  repeats,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      repeats={repeats}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${fill ? 'web:pales' : ''}`}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${disabled ? 'opacity-30' : 'opacity-100'} ${fill ? `bg-${fill} text-${fill}` : ''}`}
      >
        <Icon name={icon} size={fill ? 20 : 24} color={color} />
      </View>
    </Tappable>
  );
}
