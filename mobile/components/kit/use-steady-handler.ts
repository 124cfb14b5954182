import { useCallback, useEffect, useRef } from 'react';

/** A function that never changes, and calls the latest `handler`. */
export function useSteadyHandler<Values extends unknown[]>(
  handler: ((...values: Values) => void) | undefined,
): (...values: Values) => void {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current?.(...values), []);
}
