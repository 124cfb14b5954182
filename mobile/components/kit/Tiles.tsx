import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text, type TextProps } from './Text';
import { TONES, type Tone } from './tones';

const FIGURE_LOOKS = {
  seller: 'rounded-xl border-seller-line bg-seller-fill',
  money: 'rounded-2xl border-line bg-surface',
};

interface FigureTileProps {
  label: string;
  value: string;
  note?: string;
  icon?: IconName;
  /** The circle clipped at the lower right: `figure-1` to `figure-4`, or `money-1` to `money-4`. */
  corner: ColorName;
  variant?: keyof typeof FIGURE_LOOKS;
  onPress?: () => void;
  /** Sets the width. */
  className?: string;
}

/** Browsers cannot shrink text to fit, and an amount that is cut short is no use. */
function figureSize({ length }: string, look: keyof typeof FIGURE_LOOKS): TextProps['variant'] {
  if (length > 12) return 'caption';
  if (length > 9) return 'section';
  return look === 'money' || length > 6 ? 'headline' : 'display';
}

export function FigureTile({
  label,
  value,
  note,
  icon,
  corner,
  variant = 'seller',
  onPress,
  className = 'flex-1',
}: FigureTileProps): ReactElement {
  const box = `relative min-h-28 gap-1 overflow-hidden border p-4 ${FIGURE_LOOKS[variant]} ${className}`;
  const content = (
    <>
      <View className={`absolute -bottom-9 -right-9 h-[72px] w-[72px] rounded-full bg-${corner}`} />
      <View className="relative flex-row items-start gap-2">
        <Text variant="label" color="ink-body" className="flex-1">
          {label}
        </Text>
        {icon && <Icon name={icon} color="brand-deep" />}
      </View>
      <Text
        variant={figureSize(value, variant)}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="relative"
      >
        {value}
      </Text>
      {note ? (
        <Text variant="caption" className="relative pr-5">
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} className={box}>
      {content}
    </Tappable>
  ) : (
    <View accessible className={box}>
      {content}
    </View>
  );
}

interface CountTileProps {
  label: string;
  count: number | string;
  tone: Tone;
  selected?: boolean;
  /** Makes the tile a filter, of which one is selected. */
  onPress?: () => void;
}

export function CountTile({
  label,
  count,
  tone,
  selected = false,
  onPress,
}: CountTileProps): ReactElement {
  const { text, fill } = TONES[tone];
  const look = `min-h-14 flex-1 justify-center rounded-xl border-2 py-1.5 pl-2 pr-1 bg-${fill} border-${selected ? text : fill}`;
  const content = (
    <>
      <Text
        variant={String(count).length > 4 ? 'label' : 'subtitle'}
        weight="bold"
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="leading-7"
      >
        {count}
      </Text>
      <Text variant="caption" weight="semibold" color={text} numberOfLines={1}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${label}: ${count}`}
      onPress={() => onPress()}
      className={look}
    >
      {content}
    </Tappable>
  ) : (
    <View accessible className={look}>
      {content}
    </View>
  );
}
