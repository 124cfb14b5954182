import { type ReactElement, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { ControlProps } from './element-props';
import { Control } from './elements';
import { isSecondTap } from './second-tap';

interface TappableProps extends ControlProps {
  /** Takes every tap of a run, also one that began on the control that it replaced. */
  repeats?: boolean;
}

let lastPressed = '';

/**
 * The base of every control: a button that dims while pressed. It ignores the second half of a
 * double tap whose first half put it under the finger, as Accept does with Mark preparing.
 */
export function Tappable({
  className = '',
  repeats = false,
  onPress,
  ...props
}: TappableProps): ReactElement {
  const identity = useId() + (props['aria-label'] ?? '');

  function press(event: GestureResponderEvent): void {
    if (isSecondTap(event) && !repeats && identity !== lastPressed) return;
    lastPressed = identity;
    onPress(event);
  }

  return (
    <Control
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={press}
      {...props}
    />
  );
}
