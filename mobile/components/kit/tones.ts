import type { ColorName } from '@/constants/tokens';

/** Pairs of text and fill that keep a contrast of 4.5. */
export const TONES = {
  neutral: { text: 'ink-body', fill: 'field' },
  success: { text: 'success', fill: 'success-tint' },
  info: { text: 'info', fill: 'info-tint' },
  waiting: { text: 'waiting', fill: 'waiting-tint' },
  warning: { text: 'warning', fill: 'warning-tint' },
  danger: { text: 'danger', fill: 'danger-tint' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
