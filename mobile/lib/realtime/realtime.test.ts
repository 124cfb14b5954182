import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';

import { fakeServer } from '@/testing/fake-server';

import { queryClient } from '../query/client';
import { connectRealtime, followOrder, sendPosition } from './index';

let mockSocket;
jest.mock('./socket-client', () => ({ loadSocketClient: async () => ({ io: () => mockSocket }) }));

const server = new EventEmitter();
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const positionAt = (lat) => ({ orderId: 'o1', lat, lng: 0, at: '2026-01-01T00:00:00Z' });
const sent = (event) => mockSocket.emit.mock.calls.filter(([name]) => name === event);

function connect() {
  Object.assign(mockSocket, { connected: true, active: true });
  server.emit('connect');
}

function drop({ forGood = false } = {}) {
  Object.assign(mockSocket, { connected: false, active: !forGood });
  server.emit('disconnect');
}

/** A query on screen that takes 100 ms. */
async function show(route) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, {})));
  new QueryObserver(queryClient, { queryKey: [route, {}], queryFn }).subscribe(() => {});
  await settle(1000);
  queryFn.mockClear();
  return queryFn;
}

let close;

beforeEach(async () => {
  jest.useFakeTimers();
  fakeServer({ 'GET /health': () => ({ ok: true }) });
  server.removeAllListeners();
  mockSocket = {
    on: server.on.bind(server),
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(() => drop({ forGood: true })),
  };
  close = connectRealtime();
  await settle();
  connect();
});

afterEach(async () => {
  close();
  onlineManager.setOnline(true);
  await settle(1000);
  queryClient.clear();
});

test('only the latest position is sent on reconnecting, until it is acknowledged', () => {
  drop();
  [1, 2, 3].forEach((lat) => sendPosition(positionAt(lat)));
  connect();
  drop();
  connect();
  expect(sent('location').map(([, { lat }]) => lat)).toEqual([3, 3]);

  sent('location')[1][2]({ ok: true });
  drop();
  connect();
  expect(sent('location')).toHaveLength(2);
});

test('a late acknowledgement does not clear a newer position', () => {
  sendPosition(positionAt(1));
  drop();
  sendPosition(positionAt(2));
  sent('location')[0][2]({ ok: true });
  connect();
  expect(sent('location').at(-1)[1].lat).toBe(2);
});

test('a room is rejoined after reconnecting, and left with its last follower', () => {
  const [first, second] = [followOrder('o1'), followOrder('o1')];
  drop();
  mockSocket.emit.mockClear();
  connect();
  expect(sent('join').map(([, room]) => room)).toEqual(['order:o1']);
  first();
  expect(sent('leave')).toEqual([]);
  second();
  expect(sent('leave')).toEqual([['leave', 'order:o1']]);
});

test('reconnecting fetches again what is on screen', async () => {
  const orders = await show('GET /orders');
  drop();
  connect();
  await settle(1000);
  expect(orders).toHaveBeenCalledTimes(1);
});

test('a burst of hints costs two fetches, and only of its own topic', async () => {
  const [stock, settlements] = [await show('GET /vendor/products'), await show('GET /settlements')];
  for (let hint = 0; hint < 50; hint += 1) server.emit('changed', { topics: ['stock'] });
  await settle(1000);
  expect([stock.mock.calls.length, settlements.mock.calls.length]).toEqual([2, 0]);
});

test('a change during a first load is not missed', async () => {
  await settle(1000);
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, {})));
  new QueryObserver(queryClient, { queryKey: ['GET /orders', {}], queryFn }).subscribe(() => {});
  server.emit('notice', { type: 'new_order', message: 'New order' });
  await settle(1000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('when the server closes the socket, the account is checked and it connects again', async () => {
  const me = await show('GET /me');
  drop({ forGood: true });
  await settle(1000);
  expect(me).toHaveBeenCalledTimes(1);
  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('offline it is closed and makes no tries, and back online it connects at once', async () => {
  onlineManager.setOnline(false);
  await settle(60_000);
  expect(mockSocket.disconnect).toHaveBeenCalledTimes(1);
  expect(mockSocket.connect).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('a try that falls due while offline waits for the network', async () => {
  drop({ forGood: true });
  onlineManager.setOnline(false);
  await settle(60_000);
  expect(mockSocket.connect).not.toHaveBeenCalled();
});

test('after signing out it stays closed', async () => {
  drop({ forGood: true });
  close();
  await settle(60_000);
  expect(mockSocket.connect).not.toHaveBeenCalled();
});
