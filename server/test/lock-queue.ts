import { expect } from 'vitest';
import type { Market } from './market';

export async function untilBlocked(market: Market, count: number): Promise<void> {
  const waiting = `SELECT 1 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(async () => (await market.sql(waiting)).length).toBe(count);
}

/**
 * PostgreSQL only. Runs a script in a transaction, starts each action once the one before it is
 * blocked, and only then commits. Gives the actions' results.
 */
export async function queueBehind(market: Market, script: string, ...actions) {
  const client = await market.context.database.pool.connect();
  const running = [];
  try {
    await client.query(`BEGIN; ${script}`);
    for (const action of actions) await untilBlocked(market, running.push(action()));
  } finally {
    await client.query('COMMIT');
    client.release();
  }
  return Promise.all(running);
}
