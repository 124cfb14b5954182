import type { ReactNode } from 'react';
import type { SwipeDownProps } from './SwipeDown';

/** In a browser, a swipe down belongs to the browser. */
export function SwipeDown({ children }: SwipeDownProps): ReactNode {
  return children;
}
