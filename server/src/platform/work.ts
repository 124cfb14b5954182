import type { Context } from './context';
import { runTransaction, type Transaction } from './database';
import { sqlState } from './errors';
import type { LiveEvent } from './events';
import type { Settings } from './settings';

/** One transaction. The use case opens it and passes it down. */
export interface Work extends Transaction {
  settings: Settings;
  /** Sent after the commit, and never if there is none. */
  emit(...events: LiveEvent[]): void;
}

const DEADLOCK = '40P01';

export async function transact<Result>(
  context: Context,
  run: (work: Work) => Promise<Result>,
  retriesLeft = 2,
): Promise<Result> {
  const events: LiveEvent[] = [];
  const emit = (...more: LiveEvent[]): void => void events.push(...more);
  try {
    const result = await runTransaction(context.database.pool, (transaction) =>
      run({ ...transaction, settings: context.settings, emit }),
    );
    context.events.publish(events);
    return result;
  } catch (error) {
    // Our own locks are taken in one order, but the operator's SQL can take them in any.
    if (sqlState(error) !== DEADLOCK || retriesLeft === 0) throw error;
    return transact(context, run, retriesLeft - 1);
  }
}
