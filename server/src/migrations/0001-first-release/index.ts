import { type Migration, sql } from 'kysely';
import { accounts } from './accounts';
import { catalog } from './catalog';
import { orders } from './orders';
import { platform } from './platform';
import { stock } from './stock';

const scripts = [
  platform,
  accounts,
  catalog,
  orders,
  stock,
  // Each script may use what the ones above it create.
];

export const firstRelease: Migration = {
  async up(db): Promise<void> {
    for (const script of scripts) await sql.raw(script).execute(db);
  },
};
