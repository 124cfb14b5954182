import type { Migration } from 'kysely';
import { firstRelease } from './0001-first-release';
import { orderStatistics } from './0002-order-statistics';

/** Run in the order of their names. A released one never changes. */
export const migrations: Record<string, Migration> = {
  '0001-first-release': firstRelease,
  '0002-order-statistics': orderStatistics,
};
