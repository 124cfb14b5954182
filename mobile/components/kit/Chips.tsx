import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './Select';
import { Tappable } from './Tappable';
import { Text } from './Text';

const CHIP_LOOKS = {
  light: { idle: ['bg-field', 'ink-body'], chosen: ['bg-ink', 'surface'] },
  dark: { idle: ['bg-black/25', 'surface'], chosen: ['bg-surface', 'brand-deep'] },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Follows the label, such as a chevron on a chip that opens a sheet. */
  icon?: IconName;
  role?: 'button' | 'radio';
  /** For a chip on the header's gradient. */
  onDark?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  onDark = false,
}: ChipProps): ReactElement {
  const [fill, color] = CHIP_LOOKS[onDark ? 'dark' : 'light'][selected ? 'chosen' : 'idle'];
  return (
    <Tappable
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View className={`flex-row items-center gap-1 rounded-full px-4 py-2 ${fill}`}>
        <Text variant="label" color={color} numberOfLines={1} className="max-w-56">
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

/** Scrolls sideways from edge to edge, inside a parent with the usual 16 of padding. */
export function SideScroll({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -16 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
    >
      {children}
    </ScrollView>
  );
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? chips : <SideScroll>{chips}</SideScroll>;
}

/** An option's `detail` shows as a small count after its label. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-field px-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow py-1"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1 rounded-full px-2 ${selected ? 'bg-surface' : 'bg-field'}`}
            >
              <Text
                variant="label"
                color={selected ? 'brand' : 'ink-soft'}
                numberOfLines={1}
                className="shrink"
              >
                {option.label}
              </Text>
              {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
