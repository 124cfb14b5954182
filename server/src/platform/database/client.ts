import { createHash } from 'node:crypto';
import pg from 'pg';

export const SESSION_SETTINGS = `SET TimeZone = 'UTC'; SET DateStyle = 'ISO'; SET jit = off`;

const MAX_PREPARED_STATEMENTS = 500;
/** Longer lists are bulk writes, whose text changes with the number of rows. */
const MAX_PREPARED_PARAMETERS = 100;
const statementNames = new Map<string, string>();

/** Undefined once the cache is full: such a statement is simply planned on each run. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, createHash('sha256').update(text).digest('base64url'));
  }
  return statementNames.get(text);
}

function isoTime(text: string): string {
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? text : time.toISOString();
}

const TEXT_ARRAY_OID: number = 1009;
const PARSERS: [oid: number, arrayOid: number, parse: (text: string) => unknown][] = [
  [pg.types.builtins.TIMESTAMPTZ, 1185, isoTime],
  [pg.types.builtins.DATE, 1182, String],
  [pg.types.builtins.INT8, 1016, Number],
  [pg.types.builtins.NUMERIC, 1231, Number],
];

const types = new pg.TypeOverrides();
const parseTextArray: (text: string) => (string | null)[] = pg.types.getTypeParser(TEXT_ARRAY_OID);
for (const [oid, arrayOid, parse] of PARSERS) {
  types.setTypeParser(oid, parse);
  types.setTypeParser(arrayOid, (text: string) =>
    parseTextArray(text).map((item) => (item === null ? null : parse(item))),
  );
}

/** A pg client that prepares statements, reads our column types and survives a lost link. */
export class MarketplaceClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, types });
    // Queries on a lost connection reject by themselves; an unheard event would end the process.
    this.on('error', () => {});

    const run = this.query.bind(this) as (...parts: unknown[]) => unknown;
    const runPrepared = (text: unknown, values: unknown, callback: unknown): unknown => {
      const count = Array.isArray(values) ? values.length : 0;
      return typeof text === 'string' && count > 0 && count <= MAX_PREPARED_PARAMETERS
        ? run({ text, name: statementName(text) }, values, callback)
        : run(text, values, callback);
    };
    this.query = runPrepared as pg.Client['query'];
  }
}
