import { type ClientEvents, fields, orderRoom, type ServerEvents } from '@marketplace/contract';
import type { Server, Socket } from 'socket.io';
import type { LiveEvent } from '../../platform/events';
import type { Caller } from '../../platform/sessions';

interface RelayEvents {
  relay: (events: LiveEvent[]) => void;
}

export type LiveServer = Server<ClientEvents, ServerEvents, RelayEvents, Caller>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, RelayEvents, Caller>;

export const userRoom = (userId: string): string => `user:${userId}`;

/** Only the customer is put in this one, beside the order's own room. */
export const trackingRoom = (orderId: string): string => `tracking:${orderId}`;

export function orderIdOf(room: unknown): string | undefined {
  const prefix = orderRoom('');
  if (typeof room !== 'string' || !room.startsWith(prefix)) return undefined;
  return fields.id.safeParse(room.slice(prefix.length)).data;
}

export function leaveOrder(socket: LiveSocket, orderId: string): void {
  void socket.leave(orderRoom(orderId));
  void socket.leave(trackingRoom(orderId));
}

function socketsIn({ sockets: namespace }: LiveServer, room: string): LiveSocket[] {
  const ids = namespace.adapter.rooms.get(room);
  return ids ? [...ids].flatMap((id) => namespace.sockets.get(id) ?? []) : [];
}

function roomFor(event: LiveEvent): string {
  if (event.type === 'status') return orderRoom(event.event.orderId);
  if (event.type === 'location') return trackingRoom(event.event.orderId);
  return userRoom(event.userId);
}

function deliverTo(socket: LiveSocket, event: LiveEvent): unknown {
  switch (event.type) {
    case 'notice':
      return socket.emit('notice', event.notice);
    case 'changed':
      return socket.emit('changed', { topics: event.topics });
    case 'importing':
      return socket.emit('importing', event.progress);
    case 'status':
      return socket.emit('status', event.event);
    case 'location':
      return socket.emit('location', event.event);
    case 'leave':
      return leaveOrder(socket, event.orderId);
    case 'disconnect':
      return (
        (!event.sessionId || event.sessionId === socket.data.sessionId) && socket.disconnect(true)
      );
  }
}

/** Reaches this process's sockets only. */
export function deliver(io: LiveServer, events: LiveEvent[]): void {
  for (const event of events) {
    for (const socket of socketsIn(io, roomFor(event))) deliverTo(socket, event);
  }
}
