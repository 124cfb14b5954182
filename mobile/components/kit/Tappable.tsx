import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button that dims while pressed. */
export function Tappable({ className = '', ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
