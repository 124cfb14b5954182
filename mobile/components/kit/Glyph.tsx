import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, type ColorName } from '@/constants/tokens';
import { View } from './elements';

export interface GlyphProps {
  name: ComponentProps<typeof Ionicons>['name'];
  size: number;
  color: ColorName;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
