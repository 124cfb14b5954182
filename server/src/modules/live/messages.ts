import {
  type Acknowledge,
  type ClientEvents,
  locationEvent,
  orderRoom,
} from '@marketplace/contract';
import { Refusal } from '../../platform/errors';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { recordPosition } from '../deliveries';
import { admit, mayFollow, recheck } from './access';
import { leaveOrder, type LiveSocket, orderIdOf, trackingRoom } from './rooms';

/** Resolves to the acknowledgement's `ok`. The payload is whatever the client chose to send. */
type Handler = (context: Context, socket: LiveSocket, payload: unknown) => Promise<boolean>;

export const handlers: Record<keyof ClientEvents, Handler> = {
  async join({ db }, socket, room) {
    const orderId = orderIdOf(room);
    if (!orderId) return false;
    const caller = await admit(db, socket);
    if (!(await mayFollow(db, caller, orderId))) return false;
    await socket.join(orderRoom(orderId));
    if (caller.role === 'customer') await socket.join(trackingRoom(orderId));
    // The job may have gone to someone else between the check and the joining.
    if (caller.role === 'partner') await recheck(db, socket);
    return socket.rooms.has(orderRoom(orderId));
  },

  async leave(_context, socket, room) {
    const orderId = orderIdOf(room);
    if (orderId) leaveOrder(socket, orderId);
    return orderId !== undefined;
  },

  async location(context, socket, payload) {
    const position = locationEvent.safeParse(payload).data;
    if (!position || socket.data.role !== 'partner') return false;
    const partner = await admit(context.db, socket);
    await recordPosition(context, partner.id, position);
    return true;
  },
};

/** Returns what makes a connected socket's messages heard, within its user's rate limit. */
export function messageListener(api: Api): (socket: LiveSocket) => void {
  const { context, app } = api;
  const sentThisMinute = new Map<string, number>();
  api.every(60, 'reset socket rate limits', async () => sentThisMinute.clear());

  async function answer(socket: LiveSocket, handle: Handler, payload: unknown): Promise<boolean> {
    try {
      return await handle(context, socket, payload);
    } catch (error) {
      if (!(error instanceof Refusal)) app.log.error({ err: error }, 'socket message failed');
      return false;
    }
  }

  return (socket) => {
    // One at a time, so that "leave" cannot overtake the "join" before it.
    let queue: Promise<unknown> = Promise.resolve();
    for (const [name, handle] of Object.entries(handlers)) {
      socket.on(name as keyof ClientEvents, (...parts: unknown[]) => {
        const last = parts.at(-1);
        const acknowledge = typeof last === 'function' ? (last as Acknowledge) : undefined;
        const sent = (sentThisMinute.get(socket.data.id) ?? 0) + 1;
        sentThisMinute.set(socket.data.id, sent);
        if (sent > context.settings.rateLimitPerMinute) return acknowledge?.({ ok: false });
        queue = queue.then(async () => {
          const ok = await answer(socket, handle, parts[0]);
          acknowledge?.({ ok });
        });
      });
    }
  };
}
