import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = { at: -Infinity, x: 0, y: 0 };

/** Whether this press follows the one before it so closely that they are one double tap. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  if (!event?.nativeEvent) return false;
  const { timestamp: at, pageX: x, pageY: y } = event.nativeEvent;
  const second = at - last.at < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  last = { at, x, y };
  return second;
}
