import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';
import { View } from './elements';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink-body' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={color} />;
}

export function IconDisc({
  name,
  size = 36,
  color = 'brand-deep',
  fill = 'field',
}: IconProps & { fill?: ColorName }): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full bg-${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
