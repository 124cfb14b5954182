import { useEffect, useState, useSyncExternalStore } from 'react';

/** The time in milliseconds, ticking. */
export function useNow(everyMs = 1000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

const secondsUntil = (deadline: number): number =>
  Math.max(0, Math.ceil((deadline - Date.now()) / 1000));

/** Whole seconds left until a deadline; 0 once it has passed, or when there is none. */
export function useSecondsLeft(deadline: string | number | null | undefined): number {
  const at = new Date(deadline ?? 0).getTime();
  return useSyncExternalStore(everyQuarterSecond, () => secondsUntil(at));
}

function everyQuarterSecond(tick: () => void): () => void {
  const timer = setInterval(tick, 250);
  return () => clearInterval(timer);
}
