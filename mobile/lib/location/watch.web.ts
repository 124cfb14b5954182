import { type Fix, type PositionListener, SHARING_INTERVAL_MS, toPosition } from './fixes';

/** expo-location's web watch mistakes the browser's watch ids for its own, and then goes silent. */
export async function watchPosition(listener: PositionListener): Promise<() => void> {
  let coords: Fix['coords'] | undefined;
  const report = (): void => coords && listener(toPosition({ coords, timestamp: Date.now() }));
  const id = navigator.geolocation.watchPosition(
    (fix) => {
      coords = fix.coords;
      report();
    },
    () => (coords = undefined),
    { enableHighAccuracy: true },
  );
  // A browser reports only changes, so until it reports a failure the last place still holds.
  const timer = setInterval(report, SHARING_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(id);
  };
}
