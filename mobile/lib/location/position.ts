import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

export interface Point {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'found'; position: Point } | { status: 'denied' | 'unavailable' };

const FIX_TIMEOUT_MS = 15_000;

/** A web page cannot open the browser's settings, so it explains and shows no link. */
export const canOpenSettings = Platform.OS !== 'web';

export function openAppSettings(): Promise<void> {
  return openSettings();
}

/** Never prompts. */
export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).status === 'granted';
}

/** Prompts if the person has not answered yet. */
export async function askLocationPermission(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

/** Asks for permission if need be. Indoors a fix may never come, so it gives up in time. */
export async function currentPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await askLocationPermission())) return { status: 'denied' };
    const fix = await new Promise<Location.LocationObject>((resolve, reject) => {
      timer = setTimeout(reject, FIX_TIMEOUT_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(resolve, reject);
    });
    return { status: 'found', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
