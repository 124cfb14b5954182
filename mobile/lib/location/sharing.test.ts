import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { ApiError, request } from '../api';
import { sendPosition } from '../realtime';
import { writeJson } from '../storage';
import { startSharing, stopSharing } from './sharing';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../realtime', () => ({ sendPosition: jest.fn() }));
jest.mock('../api', () => ({ ...jest.requireActual('../api/api-error'), request: jest.fn() }));

const [[TASK, runTask]] = TaskManager.defineTask.mock.calls;
const removeWatch = jest.fn();
const onPosition = jest.fn();

const fixAt = (lat) => ({ coords: { latitude: lat, longitude: 2 }, timestamp: Date.now() });
const systemReports = (...lats) => runTask({ data: { locations: lats.map(fixAt) } });
const watchReports = (lat) => Location.watchPositionAsync.mock.lastCall[1](fixAt(lat));
const sentOnSocket = () => sendPosition.mock.calls.map(([{ lat }]) => lat);
const posted = () => request.mock.calls.map(([, { body }]) => body.lat);
const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);

beforeEach(async () => {
  jest.useFakeTimers();
  Location.stopLocationUpdatesAsync.mockResolvedValue();
  await stopSharing();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  request.mockResolvedValue({ ok: true });
  isRunningInExpoGo.mockReturnValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.startLocationUpdatesAsync.mockResolvedValue();
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});
afterEach(() => jest.useRealTimers());

describe('with the app in front', () => {
  test('asks for updates that neither pause nor wait for movement', async () => {
    expect(await startSharing('job', onPosition)).toBe(true);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TASK,
      expect.objectContaining({
        timeInterval: 15_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ notificationTitle: 'Delivery in progress' }),
      }),
    );
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('sends the first position at once, then the newest every 15 seconds', async () => {
    await startSharing('job', onPosition);
    const at = new Date().toISOString();
    for (let second = 0; second <= 30; second++) {
      await systemReports(second);
      wait(1);
    }
    expect(sendPosition).toHaveBeenNthCalledWith(1, { orderId: 'job', lat: 0, lng: 2, at });
    expect(sentOnSocket()).toEqual([0, 14, 29]);
    expect(onPosition).toHaveBeenCalledTimes(31);
    expect(posted()).toEqual([]);
  });

  test('starts nothing while location is denied', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await startSharing('job', onPosition)).toBe(false);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('a position that waits its turn is not sent after the job ends', async () => {
    await startSharing('job', onPosition);
    await systemReports(1);
    await systemReports(2);
    await stopSharing();
    wait(60);
    expect(sentOnSocket()).toEqual([1]);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK);
  });
});

describe('without background updates', () => {
  test.each([
    ['missing', () => isRunningInExpoGo.mockReturnValue(true)],
    ['refused', () => Location.startLocationUpdatesAsync.mockRejectedValue(new Error('refused'))],
  ])('watches in the foreground when they are %s', async (_, arrange) => {
    arrange();
    expect(await startSharing('job', onPosition)).toBe(true);
    watchReports(7);
    expect(sentOnSocket()).toEqual([7]);
  });

  test('leaves no watch behind when starts and a stop overlap', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    await Promise.all([
      startSharing('a', onPosition),
      startSharing('b', onPosition),
      stopSharing(),
    ]);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
    expect(removeWatch).toHaveBeenCalledTimes(2);
  });

  test('says so when the watch cannot start either, and can start later', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('Location services are off'));
    expect(await startSharing('job', onPosition)).toBe(false);
    expect(await startSharing('job', onPosition)).toBe(true);
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    await startSharing('job', onPosition);
    AppState.currentState = 'background';
  });

  test('posts the newest of a batch, and no more often than the interval', async () => {
    await systemReports(1, 2, 3);
    wait(5);
    await systemReports(4);
    wait(9.5);
    await systemReports(5);
    expect(posted()).toEqual([3, 5]);
    expect(request.mock.lastCall).toMatchObject([
      'POST /deliveries/:id/location',
      { params: { id: 'job' } },
    ]);
    expect(sentOnSocket()).toEqual([]);
  });

  test.each(['offline', 'too_many_requests'])(
    'after "%s", only the latest is sent',
    async (code) => {
      request.mockRejectedValueOnce(new ApiError(code, 'Not now'));
      await systemReports(1);
      wait(15);
      await systemReports(2);
      expect(posted()).toEqual([1, 2]);
      expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
    },
  );

  test.each(['out_of_turn', 'not_found', 'not_signed_in'])('stops itself on "%s"', async (code) => {
    request.mockRejectedValue(new ApiError(code, 'No'));
    await systemReports(1);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK);
    wait(15);
    await systemReports(2);
    expect(posted()).toEqual([1]);
  });

  test("a late refusal of the last job does not stop the next one's updates", async () => {
    request.mockImplementationOnce(async () => {
      await startSharing('next job', onPosition);
      throw new ApiError('out_of_turn', 'No');
    });
    await systemReports(1);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('ignores an event that carries an error and no position', async () => {
    await runTask({ data: null, error: { message: 'Location unknown' } });
    expect(posted()).toEqual([]);
  });
});

describe('launched by the system, with no screens', () => {
  test('finds the job in storage', async () => {
    await writeJson('delivery.shared', 'saved job');
    await systemReports(9);
    expect(request.mock.lastCall[1]).toMatchObject({
      params: { id: 'saved job' },
      body: { lat: 9 },
    });
  });

  test('ends updates that have no job', async () => {
    await systemReports(9);
    expect(posted()).toEqual([]);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK);
  });
});
