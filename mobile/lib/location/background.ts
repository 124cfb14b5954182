import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { colors } from '@/constants/tokens';

import { ApiError, request } from '../api';
import { readJson, removeEntry, writeJson } from '../storage';
import { t } from '../text';
import { type Fix, type PositionListener, SHARING_INTERVAL_MS, toPosition } from './fixes';

const TASK = 'delivery-position';
const JOB_KEY = 'delivery.shared';
/** Android's fixes come at about the interval. One that is a little early must not be skipped. */
const SLACK_MS = 1000;
const JOB_IS_OVER = ['not_found', 'out_of_turn', 'not_signed_in', 'not_approved', 'wrong_role'];

/** Missing when the system has launched the app only to run the task. */
let inApp: PositionListener | undefined;
let lastPostedAt = 0;

/** A position that cannot be sent is dropped: the next one, which is newer, takes its place. */
async function post(fix: Fix): Promise<void> {
  // iOS ignores the interval that it is asked for. The clock may also have been set back.
  if (Math.abs(Date.now() - lastPostedAt) < SHARING_INTERVAL_MS - SLACK_MS) return;
  lastPostedAt = Date.now();
  const id = await readJson<string>(JOB_KEY);
  if (!id) return stopBackgroundUpdates();
  try {
    await request('POST /deliveries/:id/location', { params: { id }, body: toPosition(fix) });
  } catch (error) {
    const isOver = error instanceof ApiError && JOB_IS_OVER.includes(error.code);
    // The partner may have taken the next job while this request was under way.
    if (isOver && id === (await readJson(JOB_KEY))) await stopBackgroundUpdates();
  }
}

TaskManager.defineTask<{ locations?: Fix[] } | null>(TASK, async ({ data }) => {
  const fix = data?.locations?.at(-1);
  if (!fix) return;
  if (inApp && AppState.currentState === 'active') inApp(toPosition(fix));
  else await post(fix);
});

/**
 * Reports positions to `listener` while the app is in front, and otherwise posts them. False
 * where there are no background updates, as in Expo Go. Call it while the app is in front.
 */
export async function startBackgroundUpdates(
  orderId: string,
  listener: PositionListener,
): Promise<boolean> {
  // The task manager calls itself available there too.
  if (isRunningInExpoGo()) return false;
  try {
    await writeJson(JOB_KEY, orderId);
    inApp = listener;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: SHARING_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('partner.location.serviceTitle'),
        notificationBody: t('partner.location.serviceBody'),
        notificationColor: colors.brand,
      },
    });
    return true;
  } catch {
    return false;
  }
}

export async function stopBackgroundUpdates(): Promise<void> {
  inApp = undefined;
  lastPostedAt = 0;
  await removeEntry(JOB_KEY);
  // This throws where updates never started.
  await Location.stopLocationUpdatesAsync(TASK).catch(() => undefined);
}
