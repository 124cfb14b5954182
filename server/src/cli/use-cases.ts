import { sql } from 'kysely';
import { resetPassword } from '../modules/accounts';
import { failOrder } from '../modules/deliveries';
import { type Context, createContext } from '../platform/context';
import type { Database } from '../platform/database';
import type { LiveEvent } from '../platform/events';
import { readSettings } from '../platform/settings';

/** A command has no sockets, so its events reach the running servers through the database. */
async function asOperator<Result>(
  database: Database,
  useCase: (context: Context) => Promise<Result>,
): Promise<Result> {
  // The database knows whether it is a demo, so a command needs none of the server's settings.
  const market = await database.db
    .selectFrom('market')
    .select(['currency', 'demo'])
    .executeTakeFirst();
  const context = createContext({ ...readSettings({}, 'demo'), ...market }, database);
  const events: LiveEvent[] = [];
  context.events.subscribe((published) => events.push(...published));
  const result = await useCase(context);
  await sql`
    SELECT announce(event) FROM jsonb_array_elements(${JSON.stringify(events)}::jsonb) AS event
  `.execute(database.db);
  return result;
}

export function failOrderAsOperator(database: Database, id: string, reason: string): Promise<void> {
  return asOperator(database, (context) => failOrder(context, id, reason));
}

export function resetPasswordAsOperator(database: Database, email: string): Promise<string> {
  return asOperator(database, (context) => resetPassword(context, email));
}
