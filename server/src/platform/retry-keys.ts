import { hash } from 'node:crypto';
import { limits } from '@marketplace/contract';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Db } from './database';
import { Refusal, violates } from './errors';
import { transact, type Work } from './work';

interface Attempt {
  userId: string;
  key: string;
  /** What must be equal for a second request to count as the same one. */
  request: unknown;
}

/**
 * Runs the work and saves its reply under the key, in one transaction. The key is written last,
 * which spares the usual case a round trip: a repeat either collides on it or is refused by what
 * the first attempt changed, rolls back, and gets the first reply.
 */
export async function runOnce(
  context: Context,
  { userId, key, request }: Attempt,
  run: (work: Work) => Promise<string>,
): Promise<string> {
  const fingerprint = hash('sha256', JSON.stringify(request), 'buffer');
  try {
    return await transact(context, async (work) => {
      const reply = await run(work);
      work.atCommit(sql`
        insert into retry_keys (user_id, key, fingerprint, reply)
        values (${userId}, ${key}, ${fingerprint}, ${reply})`);
      return reply;
    });
  } catch (error) {
    if (!(error instanceof Refusal) && !violates(error, 'retry_keys_pkey')) throw error;
    const first = await context.db
      .selectFrom('retryKeys')
      .select(['fingerprint', 'reply'])
      .where('userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (!first) throw error;
    if (fingerprint.equals(first.fingerprint)) return first.reply;
    throw new Refusal('key_reused', 'An earlier try at this was already saved, with other details');
  }
}

export async function sweepRetryKeys(db: Db): Promise<void> {
  await db
    .deleteFrom('retryKeys')
    .where('createdAt', '<', sql<string>`now() - make_interval(days => ${limits.retryKeyDays})`)
    .execute();
}
