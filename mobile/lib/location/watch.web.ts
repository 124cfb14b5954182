import { type PositionListener, toPosition } from './fixes';

/** expo-location's web watch mistakes the browser's watch ids for its own, and then goes silent. */
export async function watchPosition(listener: PositionListener): Promise<() => void> {
  const id = navigator.geolocation.watchPosition((fix) => listener(toPosition(fix)), null, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}
