import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import type { Settings } from '../../platform/settings';

export interface Limit {
  kind: string;
  max: number;
  seconds: number;
  message: string;
}

export const CODES_FOR_A_NUMBER: Limit = {
  kind: 'codes',
  max: 10,
  seconds: 3600,
  message: 'Too many codes were sent to this number. Try again later',
};

export const PASSWORD_GUESSES: Limit = {
  kind: 'password',
  max: 10,
  seconds: 900,
  message: 'Too many wrong passwords. Try again later',
};

export function resendWait(settings: Settings): Limit {
  const message = 'A code was just sent. Wait before asking for another';
  return { kind: 'resend', max: 1, seconds: settings.codeResendSeconds, message };
}

export function signInsFromANetwork(settings: Settings): Limit {
  const message = 'Too many sign-in attempts. Wait a moment and try again';
  return { kind: 'network', max: settings.signInLimitPerMinute, seconds: 60, message };
}

/**
 * Counts one use, and refuses past the limit. Call it before the work and outside a transaction,
 * so that guesses sent together are all counted and a refusal takes none back.
 */
export async function spend(db: Db, limit: Limit, subject: string): Promise<void> {
  const { rows } = await sql<{ used: number; retryAfter: number }>`
    insert into sign_in_limits as counter (subject, kind, used, resets_at)
    values (${subject}, ${limit.kind}, 1, clock_timestamp() + make_interval(secs => ${limit.seconds}))
    on conflict (subject, kind) do update set (used, resets_at) = (
      select case when lapsed then 1 else counter.used + 1 end,
        case when lapsed then excluded.resets_at else counter.resets_at end
      from (select counter.resets_at <= clock_timestamp() as lapsed) as state)
    returning used,
      greatest(1, ceil(extract(epoch from resets_at - clock_timestamp()))) as retry_after`.execute(
    db,
  );
  const [counter] = rows;
  if (counter && counter.used > limit.max) {
    throw new Refusal('too_many_requests', limit.message, { retryAfter: counter.retryAfter });
  }
}

/** Starts the subject's count again: of one limit, or of all. */
export async function forgive(db: Db, subject: string, limit?: Limit): Promise<void> {
  await db
    .deleteFrom('signInLimits')
    .where((row) => row.and({ subject, kind: limit?.kind }))
    .execute();
}

export async function sweepSignIns(db: Db): Promise<void> {
  await sql`
    with codes as (delete from sign_in_codes where expires_at < now())
    delete from sign_in_limits where resets_at < now()`.execute(db);
}
