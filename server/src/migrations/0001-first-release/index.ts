import { type Migration, sql } from 'kysely';
import { accounts } from './accounts';
import { catalog } from './catalog';
import { deliveries } from './deliveries';
import { erasure } from './erasure';
import { imports } from './imports';
import { orders } from './orders';
import { platform } from './platform';
import { settlements } from './settlements';
import { stock } from './stock';

const scripts = [
  platform,
  accounts,
  catalog,
  orders,
  stock,
  imports,
  deliveries,
  settlements,
  erasure,
  // Each script may use what the ones above it create.
];

export const firstRelease: Migration = {
  async up(db): Promise<void> {
    for (const script of scripts) await sql.raw(script).execute(db);
  },
};
