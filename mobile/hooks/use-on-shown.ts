import { useEffect, useRef } from 'react';

import { useScreenFocused } from './use-screen-focused';

/** Runs when the screen opens and each time it is returned to, and not when `onShown` changes. */
export function useOnShown(onShown: () => void): void {
  const latest = useRef(onShown);
  useEffect(() => {
    latest.current = onShown;
  });
  const focused = useScreenFocused();
  useEffect(() => {
    if (focused) latest.current();
  }, [focused]);
}
