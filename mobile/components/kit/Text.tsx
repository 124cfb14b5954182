import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/tokens';
import type { LettersProps } from './element-props';
import { Letters } from './elements';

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

export interface TextProps extends LettersProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color,
  className = '',
  ...props
}: TextProps): ReactElement {
  const [size, usualWeight, usualColor] = VARIANTS[variant];
  return (
    <Letters
      className={`min-w-0 ${size} ${WEIGHTS[weight ?? usualWeight]} text-${color ?? usualColor} ${className}`}
      {...props}
    />
  );
}

/** Level 1 is the screen's title; sections are level 2. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="section" role="heading" aria-level={level} {...props} />;
}
