import type { Migration } from 'kysely';
import { firstRelease } from './0001-first-release';

/** Run in the order of their names. A released one never changes. */
export const migrations: Record<string, Migration> = { '0001-first-release': firstRelease };
