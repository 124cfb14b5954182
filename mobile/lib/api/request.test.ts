import { fakeServer, hang, refusal, unreachable } from '@/testing/fake-server';

import { dropToken, saveToken } from '../storage/token';
import { failures, photoSource, request, serverAddress } from './index';

beforeEach(() => {
  jest.useFakeTimers();
  return saveToken('secret');
});

test('a call carries its params, query, body, token and retry key', async () => {
  const server = fakeServer({ 'POST /stock-batches/a%2Fb/undo': () => ({ batchId: 'c' }) });
  const reply = await request('POST /stock-batches/:id/undo', {
    params: { id: 'a/b' },
    body: {},
    retryKey: 'key',
  });
  expect(reply).toEqual({ batchId: 'c' });
  expect(server.calls[0]).toMatchObject({
    body: {},
    headers: { Authorization: 'Bearer secret', 'Idempotency-Key': 'key' },
  });
});

test('a refusal keeps its code, message, fields and details', async () => {
  const body = {
    code: 'too_many_requests',
    message: 'Wait',
    retryAfter: 9,
    fields: { phone: 'No' },
  };
  fakeServer({ 'GET /me': () => refusal(429, body) });
  const error = await request('GET /me').catch((thrown) => thrown);
  expect([error.code, error.message, error.refused]).toEqual(['too_many_requests', 'Wait', true]);
  expect([error.fields, error.details.retryAfter]).toEqual([{ phone: 'No' }, 9]);
});

test('a refusal is read even when a file was asked for', async () => {
  fakeServer({ 'GET /me': () => refusal(404, '{"code":"not_found","message":"Gone"}') });
  await expect(request('GET /me', { responseType: 'text' })).rejects.toThrow('Gone');
});

test.each([
  ['no network', unreachable, 'offline'],
  ["a proxy's error page", () => refusal(502, '<html>'), 'service_down'],
])('%s leaves the outcome unknown', async (_, handler, code) => {
  fakeServer({ 'GET /me': handler });
  const error = await request('GET /me').catch((thrown) => thrown);
  expect([error.code, error.refused]).toEqual([code, false]);
});

test.each([
  ['a call', {}, 15_000],
  ['an upload', { file: new FormData() }, 120_000],
])('%s times out at its limit and not before', async (_, input, limit) => {
  fakeServer({ 'POST /photos': () => hang });
  const failed = jest.fn();
  request('POST /photos', input).catch((error) => failed(error.code));
  await jest.advanceTimersByTimeAsync(limit - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith('timed_out');
});

test("a late 401 for the previous user's token is not announced", async () => {
  fakeServer({
    'GET /me': async () => {
      await dropToken();
      await saveToken('next user');
      return refusal(401, { code: 'not_signed_in', message: 'Sign in' });
    },
  });
  const heard = jest.fn();
  const stop = failures.add(heard);
  await expect(request('GET /me')).rejects.toThrow('Sign in');
  stop();
  expect(heard).not.toHaveBeenCalled();
});

describe('the server address', () => {
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  test('may be http in development only', async () => {
    const server = fakeServer();
    process.env.EXPO_PUBLIC_API_URL = 'http://market.test/';
    expect(serverAddress()).toBe('http://market.test');
    globalThis.__DEV__ = false;
    await expect(request('GET /me')).rejects.toThrow('needs an https server address');
    expect(server.calls).toEqual([]);
  });

  test('must be set in a release build', () => {
    globalThis.__DEV__ = false;
    process.env.EXPO_PUBLIC_API_URL = '';
    expect(serverAddress).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('leads to photos and their thumbnails', () => {
    fakeServer();
    expect(photoSource('/photos/1', 'thumb').uri).toBe('https://market.test/photos/1?size=thumb');
    expect(photoSource('/photos/1', 'full').uri).toBe('https://market.test/photos/1');
    expect(photoSource(null, 'thumb')).toBeUndefined();
  });
});
