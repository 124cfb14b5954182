import type { ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent } from 'react-native';

type Length = number | `${number}%`;

/** Only what means the same to a phone and to a browser. The rest is said with classes. */
interface ElementStyle {
  width?: Length;
  height?: number;
  minHeight?: number;
  padding?: number;
  paddingTop?: number;
  paddingBottom?: number;
  paddingLeft?: number;
  paddingRight?: number;
  marginBottom?: number;
  gap?: number;
}

type AriaProps = Pick<
  AccessibilityProps,
  | 'role'
  | 'aria-label'
  | 'aria-hidden'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-live'
> &
  Pick<AccessibilityProps, 'aria-valuemin' | 'aria-valuemax' | 'aria-valuenow'>;

interface ElementProps extends AriaProps {
  className?: string;
  children?: ReactNode;
}

export interface ViewProps extends ElementProps {
  style?: ElementStyle;
  /** A phone's screen reader reads the children as one. */
  accessible?: boolean;
}

export interface LettersProps extends ElementProps {
  'aria-level'?: number;
  numberOfLines?: 1 | 2 | 3 | 4;
  /** A browser's text can always be selected. */
  selectable?: boolean;
  /** Phones only. */
  adjustsFontSizeToFit?: boolean;
}

export interface ControlProps extends ElementProps {
  style?: ElementStyle;
  disabled?: boolean;
  tabIndex?: 0 | -1;
  accessibilityHint?: string;
  onPress: (event: GestureResponderEvent) => void;
}
