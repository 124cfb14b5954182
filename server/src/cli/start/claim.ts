import { sql } from 'kysely';
import type { Db } from '../../platform/database';
import type { Settings } from '../../platform/settings';
import { locationSetting } from '../open';

/** Marks a new database as a demo's or a real one, and refuses settings that do not fit an old one. */
export async function claimDatabase(db: Db, settings: Settings): Promise<void> {
  const { currency, demo, timeZone } = settings;
  const setting = locationSetting(settings);
  await sql`SELECT now() AT TIME ZONE ${timeZone}`.execute(db).catch((error: Error) => {
    throw new Error(`TIME_ZONE is not one that the database knows: ${error.message}`);
  });
  await db
    .insertInto('market')
    .values({ currency, demo })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const market = await db.selectFrom('market').selectAll().executeTakeFirstOrThrow();

  if (market.demo !== demo) {
    throw new Error(
      demo
        ? `${setting} leads to a real marketplace, and the demo lets anyone sign in. Give the demo its own ${setting}.`
        : `${setting} leads to a database that the demo made, whose accounts are open to anyone. Set ${setting} to a new one.`,
    );
  }
  if (market.currency === currency) return;
  if (await db.selectFrom('products').select('id').limit(1).executeTakeFirst()) {
    throw new Error(`CURRENCY must stay ${market.currency}: the database has prices in it.`);
  }
  await db.updateTable('market').set({ currency }).execute();
}
