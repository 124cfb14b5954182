import NetInfo from '@react-native-community/netinfo';

import { fakeServer, unreachable } from '@/testing/fake-server';

import { request } from '../api';
import { isOnline, watchNetwork } from './index';

const healthy = () => ({ ok: true });
const report = (isConnected) => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected });

async function failOneCall() {
  await expect(request('GET /me')).rejects.toThrow("You're offline");
  await jest.advanceTimersByTimeAsync(0);
}

beforeAll(() => {
  jest.useFakeTimers();
  watchNetwork();
});

test("it follows the phone's connection, and NetInfo calls no outside address", () => {
  report(false);
  expect(isOnline()).toBe(false);
  report(null);
  expect(isOnline()).toBe(true);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('one lost call does not make the app offline', async () => {
  fakeServer({ 'GET /me': unreachable, 'GET /health': healthy });
  await failOneCall();
  expect(isOnline()).toBe(true);
});

test('an unreachable server does, until it answers again', async () => {
  const server = fakeServer({ 'GET /me': unreachable, 'GET /health': unreachable });
  await failOneCall();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(false);
  server.handlers['GET /health'] = healthy;
  await jest.advanceTimersByTimeAsync(3000);
  expect(isOnline()).toBe(true);
});

test('a check that was lost with the connection does not count against the next one', async () => {
  const lostLater = () => new Promise((resolve) => setTimeout(resolve, 5000)).then(unreachable);
  const server = fakeServer({ 'GET /me': unreachable, 'GET /health': lostLater });
  await failOneCall();
  report(false);
  server.handlers['GET /health'] = healthy;
  report(true);

  await jest.advanceTimersByTimeAsync(5000);
  expect(isOnline()).toBe(true);
});
