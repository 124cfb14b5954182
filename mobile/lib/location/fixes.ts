import type { Position } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';

export const SHARING_INTERVAL_MS = limits.positionIntervalSeconds * 1000;

/** What the phone and the browser both report. */
export interface Fix {
  coords: { latitude: number; longitude: number };
  timestamp: number;
}

export type PositionListener = (position: Position) => void;

/** Keeps the fix's own time, so that the customer is told how old it really is. */
export function toPosition({ coords, timestamp }: Fix): Position {
  return { lat: coords.latitude, lng: coords.longitude, at: new Date(timestamp).toISOString() };
}
