import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Tables } from './tables';
import type { Db } from './types';

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}
