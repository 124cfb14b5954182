import type { CompiledQuery, PostgresPool, RawBuilder } from 'kysely';
import type pg from 'pg';
import { queryBuilderOn } from './builder';
import type { Db } from './types';

export interface Transaction {
  /** Statements that are started together travel together, and run in the order of starting. */
  db: Db;
  /** A last write whose result is not needed, sent in one round trip with the commit. */
  atCommit(statement: RawBuilder<unknown>): void;
}

type Send = (text: string, values?: readonly unknown[]) => Promise<pg.QueryResult>;

function senderFor(client: pg.PoolClient): Send {
  const query: Send = (text, values) => client.query(text, values as unknown[]);
  if (!client.pipeline) {
    let previous: Promise<unknown> = Promise.resolve();
    return (text, values) => {
      const result = previous.then(() => query(text, values));
      previous = result.catch(() => undefined);
      return result;
    };
  }
  // Writing to the socket costs more than most statements do, so one write carries them all.
  const { stream } = client.connection;
  return (text, values) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return query(text, values);
  };
}

/** Like Kysely's own transaction, but BEGIN and COMMIT cost no round trips of their own. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const send = senderFor(client);
  const lastWrites: CompiledQuery[] = [];
  let open = true;
  let broken = false;

  // A statement left over from a failed transaction must not run in the connection's next one.
  const query: Send = (text, values) =>
    open ? send(text, values) : Promise.reject(new Error('The transaction has ended'));
  const connection = { query, release: (): void => undefined };
  const db = queryBuilderOn({ connect: async () => connection } as unknown as PostgresPool);
  const atCommit: Transaction['atCommit'] = (statement) => lastWrites.push(statement.compile(db));

  try {
    const [, result] = await Promise.all([send('begin'), run({ db, atCommit })]);
    open = false;
    const writes = lastWrites.map(({ sql, parameters }) => send(sql, parameters));
    const ending = await Promise.all([...writes, send('commit')]);
    if (ending.at(-1)?.command !== 'COMMIT') throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    open = false;
    await send('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
