import { sql } from 'kysely';
import type { Db } from '../../platform/database';

const DEVICES_KEPT = 10;

/** An install belongs to whoever signed in on it last. */
export async function registerDevice(
  db: Db,
  userId: string,
  { token, platform }: { token: string; platform: string },
): Promise<void> {
  const owner = { userId, platform, registeredAt: sql<string>`now()` };
  await db
    .insertInto('devices')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
  await sql`delete from devices where token in (
    select token from devices where user_id = ${userId}
    order by registered_at desc offset ${DEVICES_KEPT})`.execute(db);
}

export async function forgetDevice(db: Db, userId: string, token: string): Promise<void> {
  await db
    .deleteFrom('devices')
    .where((row) => row.and({ userId, token }))
    .execute();
}
