import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '@/constants/tokens';
import { fontFamily } from '@/lib/fonts';

const WEIGHTS = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };
type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  display: ['text-3xl', 'bold', 'ink'],
  title: ['text-2xl', 'bold', 'ink'],
  headline: ['text-xl', 'bold', 'ink'],
  subtitle: ['text-lg', 'semibold', 'ink'],
  section: ['text-base', 'semibold', 'ink'],
  large: ['text-base', 'regular', 'ink'],
  label: ['text-sm', 'semibold', 'ink'],
  body: ['text-sm', 'regular', 'ink-body'],
  caption: ['text-xs', 'regular', 'ink-soft'],
} satisfies Record<string, [size: string, Weight, ColorName]>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const [size, usualWeight, usualColor] = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`min-w-0 ${size} ${WEIGHTS[weight ?? usualWeight]} ${className}`}
      style={[{ fontFamily, color: colors[color ?? usualColor] }, style]}
      {...props}
    />
  );
}

/** Level 1 is the screen's title; sections are level 2. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="section" role="heading" aria-level={level} {...props} />;
}
