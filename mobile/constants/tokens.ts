import palette from './colors.json';

/** The same names are Tailwind's colours: `colors.brand` is `bg-brand`. */
export const colors = palette;
export type ColorName = keyof typeof colors;

export const headerGradient = [colors['header-start'], colors['header-end']] as const;

export const TAB_BAR_HEIGHT = 58;
