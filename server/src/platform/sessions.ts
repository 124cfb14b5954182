import { hash, randomBytes } from 'node:crypto';
import type { Approval, Role } from '@marketplace/contract';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Db } from './database';
import { Refusal } from './errors';

const SESSION_DAYS = 180;

export interface Caller {
  id: string;
  role: Role;
  name: string;
  status: Approval;
  /** The hash of the token, in hex. */
  sessionId: string;
}

const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

/** Returns the token. Only its hash is stored. */
export async function startSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = sql<string>`now() + make_interval(days => ${SESSION_DAYS})`;
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

const lookups = new WeakMap<Db, DataLoader<string, Caller | undefined>>();

async function findCallers(db: Db, sessionIds: readonly string[]): Promise<(Caller | undefined)[]> {
  const { rows } = await sql<Caller>`
    select session_id, u.id, u.role, u.name, case u.role
      when 'vendor' then (select status::text from vendors where id = u.id)
      when 'partner' then (select status::text from delivery_partners where id = u.id)
      else 'approved' end as status
    from unnest(${sessionIds}::text[]) session_id, lateral (
      select u.id, u.role, u.name from sessions s join users u on u.id = s.user_id
      where s.token_hash = decode(session_id, 'hex') and s.expires_at > now() limit 1
    ) u`.execute(db);
  const found = new Map(rows.map((caller) => [caller.sessionId, caller]));
  return sessionIds.map((sessionId) => found.get(sessionId));
}

/**
 * Reads approval afresh on every call, because the operator changes it by hand. Requests that
 * arrive in the same turn of the event loop share one query, and nothing is cached.
 */
export async function identify(db: Db, token: string | undefined): Promise<Caller> {
  let lookup = lookups.get(db);
  if (!lookup) {
    const options = { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate };
    lookup = new DataLoader((sessionIds) => findCallers(db, sessionIds), options);
    lookups.set(db, lookup);
  }
  const caller = token && (await lookup.load(hashToken(token).toString('hex')));
  if (!caller) throw new Refusal('not_signed_in', 'Sign in to continue');
  return caller;
}

export async function sweepSessions(db: Db): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql<string>`now()`)
    .execute();
}
