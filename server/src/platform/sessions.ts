import { hash, randomBytes } from 'node:crypto';
import type { Approval, Role } from '@marketplace/contract';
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

/** Reads approval afresh on every call, because the operator changes it by hand. */
export async function identify(db: Db, token: string | undefined): Promise<Caller> {
  if (token) {
    const tokenHash = hashToken(token);
    const { rows } = await sql<Omit<Caller, 'sessionId'>>`
      select u.id, u.role, u.name, case u.role
        when 'vendor' then (select status::text from vendors where id = u.id)
        when 'partner' then (select status::text from delivery_partners where id = u.id)
        else 'approved' end as status
      from sessions s join users u on u.id = s.user_id
      where s.token_hash = ${tokenHash} and s.expires_at > now()`.execute(db);
    if (rows[0]) return { ...rows[0], sessionId: tokenHash.toString('hex') };
  }
  throw new Refusal('not_signed_in', 'Sign in to continue');
}

export async function sweepSessions(db: Db): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql<string>`now()`)
    .execute();
}
