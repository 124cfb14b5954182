// Plain elements, given React Native's defaults in global.css. react-native-web's own cost three
// times as much to draw, for gestures and style conversion that these never use.
import type { AriaRole, MouseEvent, ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { ControlProps, LettersProps, ViewProps } from './element-props';

const CLAMPS = { 1: 'one-line', 2: 'line-clamp-2', 3: 'line-clamp-3', 4: 'line-clamp-4' };

export function View({ className = '', accessible: _, role, ...props }: ViewProps): ReactElement {
  return <div role={role as AriaRole} className={`view ${className}`} {...props} />;
}

export function Control({
  className = '',
  accessibilityHint: _,
  onPress,
  ...props
}: ControlProps): ReactElement {
  const press = (event: MouseEvent): void => {
    // React passes a click in a sheet on to whatever rendered the sheet.
    event.stopPropagation();
    onPress(event as unknown as GestureResponderEvent);
  };
  return <button type="button" className={`view ${className}`} onClick={press} {...props} />;
}

export function Letters({
  className = '',
  numberOfLines,
  selectable: _selectable,
  adjustsFontSizeToFit: _fit,
  ...props
}: LettersProps): ReactElement {
  const clamp = numberOfLines ? CLAMPS[numberOfLines] : '';
  return <div dir="auto" className={`letters ${clamp} ${className}`} {...props} />;
}
