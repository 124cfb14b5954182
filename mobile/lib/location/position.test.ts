import * as Location from 'expo-location';

import { currentPosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test.each([
  [
    'a fix',
    'granted',
    async () => ({ coords: { latitude: 1, longitude: 2 } }),
    { status: 'found', position: { lat: 1, lng: 2 } },
  ],
  ['a refusal', 'denied', undefined, { status: 'denied' }],
  [
    'location services off',
    'granted',
    () => Promise.reject(new Error('off')),
    { status: 'unavailable' },
  ],
  ['a fix that never comes', 'granted', () => new Promise(() => {}), { status: 'unavailable' }],
])('%s', async (_, status, fix, expected) => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockImplementation(fix);
  const result = currentPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual(expected);
});
