import pg from 'pg';
import { copiesThroughClient } from './statements';

export interface StatementResult {
  /** Such as "UPDATE 1". */
  tag: string;
  columns: string[];
  rows: unknown[][];
}

export interface ScriptResult {
  statements: StatementResult[];
  notices: string[];
}

const { BYTEA, INTERVAL, TIMESTAMP } = pg.types.builtins;
/** pg would turn these into objects that do not print, or shift them by the local zone. */
const KEPT_AS_TEXT = new Set<number>([BYTEA, INTERVAL, TIMESTAMP]);

function explain(error: unknown): unknown {
  if (!(error instanceof pg.DatabaseError)) return error;
  return new Error([error.message, error.detail, error.hint].filter(Boolean).join('\n'));
}

/** Runs a whole script, then drops its session so that nothing it set or left open lives on. */
export async function runScript(pool: pg.Pool, script: string): Promise<ScriptResult> {
  if (copiesThroughClient(script)) {
    throw new Error(
      'COPY with STDIN or STDOUT does not work here. Use INSERT, or SELECT with --json.',
    );
  }
  const client = await pool.connect();
  const notices: string[] = [];
  client.on('notice', ({ message }) => notices.push(message ?? ''));
  const getTypeParser = (oid: number): unknown =>
    KEPT_AS_TEXT.has(oid) ? String : client.getTypeParser(oid);
  try {
    const results = await client.query({
      text: script,
      rowMode: 'array',
      types: { getTypeParser } as pg.CustomTypesConfig,
    });
    if (client.getTransactionStatus() !== 'I') {
      notices.push(
        'The script left a transaction open, so it was rolled back. End it with COMMIT.',
      );
    }
    const statements = [results].flat().map(({ command, rowCount, fields, rows }) => ({
      tag: `${command ?? ''} ${rowCount ?? ''}`.trim(),
      columns: fields.map((field) => field.name),
      rows,
    }));
    return { statements, notices };
  } catch (error) {
    throw explain(error);
  } finally {
    client.release(true);
  }
}
