import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/lib/query/client';
import { readJson } from '@/lib/storage';
import { fakeServer, refusal, unreachable } from '@/testing/fake-server';
import { ownProduct } from '@/testing/own-products';

import { startQuickMoves, tapStock } from './quick-move-sender';
import { figuresWithTaps, useQuickMoves } from './quick-moves';
import { clearUserStores } from './user-store';

jest.mock('@/lib/random-id', () => ({ randomId: () => require('node:crypto').randomUUID() }));
jest.mock('@/lib/storage/token', () => ({ readToken: async () => 'token' }));

const ROUTE = 'POST /stock-moves';
const milk = ownProduct('milk', 10, 2);
const shown = (product = milk) => figuresWithTaps(useQuickMoves.getState(), product).onHand;
const savedWith = (onHandAfter) => () => ({
  batchId: 'batch',
  moves: [{ productId: 'milk', onHandAfter, committedAfter: 2 }],
});
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let server, stop;

beforeEach(async () => {
  await clearUserStores();
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  server = fakeServer({ [ROUTE]: savedWith(7) });
  stop = startQuickMoves();
});

afterEach(() => {
  stop();
  queryClient.clear();
  jest.useRealTimers();
});

test('a run of taps shows at once, goes as one move, and lands in the cache', async () => {
  const key = ['GET /vendor/products/:id', { params: { id: 'milk' } }];
  queryClient.setQueryData(key, milk);
  for (const expected of [9, 8, 7]) {
    tapStock(milk, -1);
    expect(shown()).toBe(expected);
    await wait(200);
  }
  await wait(1000);
  expect(server.calls.map((call) => call.body)).toEqual([
    { kind: 'sold_in_shop', lines: [{ productId: 'milk', delta: -3 }] },
  ]);
  expect(queryClient.getQueryData(key)).toMatchObject({ onHand: 7, stock: 5 });
  expect(useQuickMoves.getState()).toEqual({ waiting: [], held: {}, refused: [] });
});

test('taps never take on hand below 0', () => {
  for (let tap = 0; tap < 12; tap++) tapStock(milk, -1);
  expect(useQuickMoves.getState().waiting).toMatchObject([{ delta: -10 }]);
});

test.each([
  ['no answer', unreachable],
  ['too many requests', () => refusal(429, { code: 'too_many_requests', message: 'Wait' })],
])('after %s the move goes again unchanged, and later taps wait their turn', async (_, failure) => {
  server.handlers[ROUTE] = failure;
  tapStock(milk, -1);
  await wait(1000);
  // The server did save it, and a fresh read says so.
  const reread = ownProduct('milk', 9, 2);
  tapStock(reread, -1);
  expect(shown(reread)).toBe(8);

  server.handlers[ROUTE] = savedWith(8);
  await wait(5000);
  const [first, again, second] = server.calls.map(({ headers, body }) => [
    headers['Idempotency-Key'],
    body,
  ]);
  expect(server.calls).toHaveLength(3);
  expect(again).toEqual(first);
  expect(second[0]).not.toBe(first[0]);
});

test('offline taps are kept on the phone, and a refusal does not hold up the rest', async () => {
  onlineManager.setOnline(false);
  tapStock(milk, -1);
  tapStock(milk, 1);
  await wait(60_000);
  expect(server.calls).toEqual([]);
  expect((await readJson('user.quick-moves')).state.waiting).toHaveLength(2);

  server.handlers[ROUTE] = ({ body }) =>
    body.kind === 'received'
      ? savedWith(1)()
      : refusal(409, { code: 'below_zero', message: 'None on hand', onHand: 0 });
  onlineManager.setOnline(true);
  await wait(1000);
  expect(server.calls).toHaveLength(2);
  expect(useQuickMoves.getState()).toMatchObject({
    waiting: [],
    refused: [{ delta: -1, reason: 'None on hand' }],
  });
});

test('a tap whose key the server has forgotten is reported, and not sent again', async () => {
  server.handlers[ROUTE] = unreachable;
  tapStock(milk, -1);
  await wait(1000);
  jest.setSystemTime(Date.now() + 7 * 24 * 60 * 60 * 1000);
  await wait(5000);
  expect(server.calls).toHaveLength(1);
  expect(useQuickMoves.getState()).toMatchObject({
    waiting: [],
    refused: [{ delta: -1, reason: expect.stringContaining('Look in the history') }],
  });
});
