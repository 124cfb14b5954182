import type { Position } from '@marketplace/contract';

import { sendPosition } from '../realtime';
import { startBackgroundUpdates, stopBackgroundUpdates } from './background';
import { type PositionListener, SHARING_INTERVAL_MS } from './fixes';
import { hasLocationPermission } from './position';
import { watchPosition } from './watch';

let stopInApp: (() => void) | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Sends a position at once, and then no more than one an interval: always the newest. */
function pace(orderId: string): { offer: PositionListener; stop: () => void } {
  let unsent: Position | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function send(): void {
    pause = undefined;
    if (!unsent || stopped) return;
    sendPosition({ orderId, ...unsent });
    unsent = undefined;
    pause = setTimeout(send, SHARING_INTERVAL_MS);
  }

  return {
    offer(position) {
      unsent = position;
      if (!pause) send();
    },
    stop() {
      stopped = true;
      clearTimeout(pause);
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
