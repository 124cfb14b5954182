import type {
  ClientEvents,
  ImportProgress,
  LocationEvent,
  Notice,
  ServerEvents,
  Topic,
} from '@marketplace/contract';
import { orderRoom } from '@marketplace/contract/order-flow';
import type { Socket } from 'socket.io-client';

import { serverAddress } from '../api';
import { createListeners } from '../listeners';
import { isOnline, onOnlineChange, probeServer } from '../network';
import { refresh, refreshEverything } from '../query/refresh';
import { readToken } from '../storage/token';
import { loadSocketClient } from './socket-client';

type Connection = Socket<ServerEvents, ClientEvents>;

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const NOTICE_TOPICS: Record<Notice['type'], Topic[]> = {
  new_order: ['orders', 'stock'],
  order_status: ['orders', 'deliveries'],
  job_assigned: ['deliveries'],
  store_approved: ['account'],
  low_stock: ['stock'],
};

export const notices = createListeners<Notice>();
export const positions = createListeners<LocationEvent>();
export const importProgress = createListeners<ImportProgress>();

let socket: Connection | undefined;
let unsentPosition: LocationEvent | undefined;
/** How many screens follow each order. */
const followers = new Map<string, number>();

function join(orderId: string): void {
  // Whatever happened before the room was joined was not heard.
  if (socket?.connected) socket.emit('join', orderRoom(orderId), () => refresh('orders'));
}

/** Joins the order's room, now and after every reconnection, until the result is called. */
export function followOrder(orderId: string): () => void {
  followers.set(orderId, (followers.get(orderId) ?? 0) + 1);
  join(orderId);
  return () => {
    const left = (followers.get(orderId) ?? 1) - 1;
    if (left > 0) return void followers.set(orderId, left);
    followers.delete(orderId);
    if (socket?.connected) socket.emit('leave', orderRoom(orderId));
  };
}

function flushPosition(): void {
  const position = unsentPosition;
  // Socket.IO would replay every emit made while disconnected; only the latest is wanted.
  if (!position || !socket?.connected) return;
  socket.emit('location', position, () => {
    if (unsentPosition === position) unsentPosition = undefined;
  });
}

/** Sends the partner's position, or holds it in place of any older one until it can. */
export function sendPosition(position: LocationEvent): void {
  unsentPosition = position;
  flushPosition();
}

function relayEvents(connection: Connection): void {
  connection.on('connect', () => {
    for (const orderId of followers.keys()) join(orderId);
    flushPosition();
    refreshEverything();
  });
  connection.on('changed', ({ topics }) => refresh(...topics));
  connection.on('notice', (notice) => {
    refresh(...(NOTICE_TOPICS[notice.type] ?? []));
    notices.tell(notice);
  });
  connection.on('status', () => {
    refresh('orders', 'deliveries');
  });
  connection.on('location', positions.tell);
  connection.on('importing', importProgress.tell);
}

/** Keeps a connection open for the signed-in user while online, until the result is called. */
export function connectRealtime(): () => void {
  let closed = false;
  let wait = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryLater(): void {
    if (closed) return;
    clearTimeout(timer);
    timer = setTimeout(connect, wait);
    wait = Math.min(wait * 2, LONGEST_RETRY_MS);
  }

  function onLost(): void {
    if (closed || !isOnline()) return;
    if (socket?.active) return void probeServer();
    // The server turned us away, and Socket.IO does not come back from that by itself.
    refresh('account');
    retryLater();
  }

  async function open(): Promise<void> {
    const [{ io }, token] = await Promise.all([loadSocketClient(), readToken()]);
    if (closed || socket || !isOnline()) return;
    socket = io(serverAddress(), { transports: ['websocket'], auth: { token }, forceNew: true });
    socket.on('connect', () => (wait = FIRST_RETRY_MS));
    socket.on('disconnect', onLost);
    socket.on('connect_error', onLost);
    relayEvents(socket);
  }

  function connect(): void {
    if (!isOnline()) return;
    if (socket) socket.connect();
    else open().catch(retryLater);
  }

  connect();
  // A lost network leaves a connection, or a try at one, hanging. Socket.IO would wait for that
  // to time out, 20 seconds or more, before it used the network that came back.
  const stopWatching = onOnlineChange((online) => (online ? connect() : socket?.disconnect()));

  return () => {
    closed = true;
    clearTimeout(timer);
    stopWatching();
    socket?.disconnect();
    socket = unsentPosition = undefined;
  };
}
