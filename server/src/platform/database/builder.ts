import {
  CamelCasePlugin,
  Kysely,
  type PluginTransformQueryArgs,
  PostgresDialect,
  type PostgresPool,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';
import type { Tables } from './tables';
import type { Db } from './types';

/** Columns are snake_case in SQL and camelCase in code. The keys inside JSON stay as they are. */
class ColumnNames extends CamelCasePlugin {
  /** Written SQL is in the database's spelling already, and walking it costs as much as sending it. */
  override transformQuery(query: PluginTransformQueryArgs): RootOperationNode {
    return query.node.kind === 'RawNode' ? query.node : super.transformQuery(query);
  }

  protected override mapRow(row: UnknownRow): UnknownRow {
    const renamed: UnknownRow = {};
    for (const column in row) renamed[this.camelCase(column)] = row[column];
    return renamed;
  }
}

const plugins = [new ColumnNames()];

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}
