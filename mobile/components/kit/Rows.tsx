import type { ReactElement, ReactNode } from 'react';
import type { ColorName } from '@/constants/tokens';
import { View } from './elements';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
}

function RowContent({
  label,
  detail,
  icon,
  color,
}: RowProps & { color?: ColorName }): ReactElement {
  return (
    <>
      {icon && <IconDisc name={icon} color={color} />}
      <View className="flex-1">
        <Text variant="large" color={color}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </>
  );
}

interface SettingRowProps extends RowProps {
  /** Without it, the row only informs. */
  onPress?: () => void;
  destructive?: boolean;
  trailing?: ReactNode;
}

export function SettingRow({
  onPress,
  destructive,
  trailing,
  ...row
}: SettingRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...row} color={destructive ? 'danger' : undefined} />
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} className={ROW}>
      {content}
      <Icon name="chevron-forward" color="outline" />
    </Tappable>
  );
}

export interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const track = value ? 'items-end bg-header-start' : 'items-start bg-outline';
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowContent {...row} />
      <View
        className={`w-12 rounded-full p-0.5 ${track} ${disabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Tappable>
  );
}

interface AmountRowProps {
  label: string;
  value: string;
  /** The closing line of a sum: ruled off, larger and crimson. */
  total?: boolean;
  color?: ColorName;
}

export function AmountRow({ label, value, total = false, color }: AmountRowProps): ReactElement {
  return (
    <View
      accessible
      className={`flex-row items-center justify-between gap-4 ${total ? 'border-t border-line pt-2' : ''}`}
    >
      <Text variant={total ? 'section' : 'body'} className="shrink">
        {label}
      </Text>
      <Text
        variant={total ? 'headline' : 'label'}
        color={color ?? (total ? 'brand' : 'ink')}
        className="max-w-[70%] text-right"
      >
        {value}
      </Text>
    </View>
  );
}
