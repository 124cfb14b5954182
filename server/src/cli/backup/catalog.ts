import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../../platform/database';

export interface TableShape {
  name: string;
  /** Without generated columns, which the database fills again. */
  columns: { name: string; type: string }[];
}

/** Unlike `sql.id`, this is passed on exactly, with no change of letter case. */
export const quoted = pg.escapeIdentifier;

export async function listTables(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    SELECT relname AS name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
        ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`.execute(db);
  return rows;
}
