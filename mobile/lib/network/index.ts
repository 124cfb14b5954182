import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

import { ApiError, failures, request } from '../api';
import { watchConnection } from './watch-connection';

const PROBE_EVERY_MS = 3000;

let connected = true;
let probing = false;
let wasCutWhileProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Asks the server whether it is there, and keeps asking until it is. */
export async function probeServer(): Promise<void> {
  if (probing || !connected) return;
  probing = true;
  wasCutWhileProbing = false;
  clearTimeout(nextProbe);
  const reached = await request('GET /health').then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.refused,
  );
  probing = false;
  // A call that was lost with one connection says nothing about the next.
  if (wasCutWhileProbing) return probeServer();
  onlineManager.setOnline(connected && reached);
  if (!reached) nextProbe = setTimeout(probeServer, PROBE_EVERY_MS);
}

/** Online means that the phone has a connection and the server answers on it. */
export function watchNetwork(): void {
  onlineManager.setEventListener((setOnline) =>
    watchConnection((isConnected) => {
      connected = isConnected;
      if (!isConnected) wasCutWhileProbing = true;
      setOnline(isConnected);
    }),
  );
  failures.add((error) => {
    if (error.code === 'offline' || error.code === 'service_down') void probeServer();
  });
  if (Platform.OS !== 'web') {
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  }
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}
