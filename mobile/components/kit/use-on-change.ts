import { useLayoutEffect, useRef } from 'react';

/** Runs before the change is painted, and not for the first value. */
export function useOnChange(value: unknown, onChange: () => void): void {
  const last = useRef(value);
  useLayoutEffect(() => {
    if (last.current !== value) onChange();
    last.current = value;
  });
}
