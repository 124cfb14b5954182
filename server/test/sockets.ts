import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A real socket that keeps what it hears, and is closed when the test ends. */
export async function openSocket(site: { url: string }, token: unknown, options = {}) {
  const socket = io(site.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const heard = { status: [], location: [], notice: [], changed: [], importing: [] };
  socket.onAny((name, payload) => heard[name].push(payload));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const ask = async (name, ...payload) => (await socket.emitWithAck(name, ...payload)).ok;
  return {
    socket,
    heard,
    ask,
    join: (order) => ask('join', `order:${order.id}`),
    topics: () => heard.changed.flatMap((event) => event.topics),
    /** A round trip: whatever the server sent earlier has arrived by then. */
    flush: () => ask('leave', ''),
  };
}
