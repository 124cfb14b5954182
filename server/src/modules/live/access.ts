import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { type Caller, identify } from '../../platform/sessions';
import { mayFollowOrder } from '../orders';
import { leaveOrder, type LiveSocket, orderIdOf } from './rooms';

/** Who is on a socket now. A pending vendor is let in, so as to hear of their approval. */
export async function admit(db: Db, socket: LiveSocket): Promise<Caller> {
  const token: unknown = socket.handshake.auth.token;
  const caller = await identify(db, typeof token === 'string' ? token : undefined);
  if (caller.status === 'approved' || (caller.status === 'pending' && caller.role === 'vendor')) {
    return caller;
  }
  throw new Refusal('not_approved', 'Your account is not approved');
}

export async function mayFollow(db: Db, caller: Caller, orderId: string): Promise<boolean> {
  return caller.status === 'approved' && mayFollowOrder(db, caller, orderId);
}

/** Takes from a socket whatever its user has lost, for when the word of it may have been missed. */
export async function recheck(db: Db, socket: LiveSocket): Promise<void> {
  try {
    const caller = await admit(db, socket);
    for (const orderId of [...socket.rooms].map(orderIdOf)) {
      if (orderId && !(await mayFollow(db, caller, orderId))) leaveOrder(socket, orderId);
    }
  } catch (error) {
    // A client reconnects by itself after a closed link, but not after being disconnected.
    if (error instanceof Refusal) socket.disconnect(true);
    else socket.conn.close();
  }
}
