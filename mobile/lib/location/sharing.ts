import type { Position } from '@marketplace/contract';

import { sendPosition } from '../realtime';
import { startBackgroundUpdates, stopBackgroundUpdates } from './background';
import { type PositionListener, SHARING_INTERVAL_MS } from './fixes';
import { hasLocationPermission } from './position';
import { watchPosition } from './watch';

let stopInApp: (() => void) | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Sends the first position at once, and from then on the newest at every interval. */
function pace(orderId: string): { offer: PositionListener; stop: () => void } {
  let newest: Position | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let stopped = false;
  const send = (): void => newest && sendPosition({ orderId, ...newest });
  return {
    offer(position) {
      newest = position;
      if (timer || stopped) return;
      timer = setInterval(send, SHARING_INTERVAL_MS);
      send();
    },
    stop() {
      stopped = true;
      clearInterval(timer);
    },
  };
}

async function start(orderId: string, onPosition: PositionListener): Promise<boolean> {
  if (!(await hasLocationPermission())) return false;
  const { offer, stop } = pace(orderId);
  const listener: PositionListener = (position) => {
    offer(position);
    onPosition(position);
  };
  const inBackground = await startBackgroundUpdates(orderId, listener);
  const stopWatch = inBackground ? undefined : await watchPosition(listener);
  stopInApp = () => {
    stop();
    stopWatch?.();
  };
  return true;
}

/** Starting and stopping take time, so each waits for the one before, and ends what it began. */
function replaceSharing<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(() => {
    stopInApp?.();
    stopInApp = undefined;
    return change();
  });
  lastChange = result.catch(() => undefined);
  return result;
}

/** Never prompts. False when location is denied or turned off. */
export function startSharing(orderId: string, onPosition: PositionListener): Promise<boolean> {
  return replaceSharing(() => start(orderId, onPosition)).catch(() => false);
}

/** Also ends updates that an earlier run of the app left going. */
export function stopSharing(): Promise<void> {
  return replaceSharing(stopBackgroundUpdates);
}
