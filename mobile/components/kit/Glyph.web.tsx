import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

/** The library's component draws each icon twice: empty, and again once its font has loaded. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <div aria-hidden className={`glyph text-${color}`} style={{ fontSize: size }}>
      {String.fromCodePoint(codePoints[name])}
    </div>
  );
}
