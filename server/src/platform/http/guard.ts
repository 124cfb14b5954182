import type { RouteDefinition } from '@marketplace/contract';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database';
import { Refusal } from '../errors';
import { type Caller, identify } from '../sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function guard(
  db: Db,
  { access, admits }: RouteDefinition,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = await identify(db, token);
    if (!access.includes(caller.role)) {
      throw new Refusal('wrong_role', `This is not open to a ${caller.role}`);
    }
    if (caller.status === 'pending' && !admits) {
      throw new Refusal('not_approved', 'Your account is awaiting approval');
    }
    if (caller.status === 'suspended' && admits !== 'suspended') {
      throw new Refusal('not_approved', 'Your account is suspended');
    }
    request.caller = caller;
  };
}
