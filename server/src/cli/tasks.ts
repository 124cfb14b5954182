import { setTimeout as sleep } from 'node:timers/promises';
import { askFolderHolder, type Database, FolderInUseError, migrate } from '../platform/database';
import { readLocation } from '../platform/settings';
import { writeBackup } from './backup/backup';
import { restoreBackup, type RestoreResult } from './backup/restore';
import { runScript, type ScriptResult } from './console/run-script';
import { openNamedDatabase } from './open';

/** How long to wait for a server that has the folder but is still starting. */
const HOLDER_WAIT_MS = 120_000;

/** What the operator can have done. Inputs and results are JSON, as they may cross to the server. */
const tasks = {
  script: (database: Database, { script }: { script: string }): Promise<ScriptResult> =>
    runScript(database.pool, script),
  backup: (database: Database, { file }: { file: string }): Promise<{ rows: number }> =>
    writeBackup(database.db, file),
  failOrder: async (database: Database, order: { id: string; reason: string }): Promise<void> =>
    (await import('./use-cases')).failOrderAsOperator(database, order.id, order.reason),
  resetPassword: async (database: Database, { email }: { email: string }): Promise<string> =>
    (await import('./use-cases')).resetPasswordAsOperator(database, email),
};

type Tasks = typeof tasks;
type TaskInput<Name extends keyof Tasks> = Parameters<Tasks[Name]>[1];
type TaskResult<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

export function performTask(database: Database, request: unknown): Promise<unknown> {
  const { name, input } = request as { name: keyof Tasks; input: never };
  return tasks[name](database, input);
}

/** Runs here, unless another process has the embedded database open: then that one does it. */
export async function runTask<Name extends keyof Tasks>(
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> {
  const location = readLocation(process.env);
  const request = { name, input };
  const giveUpAt = Date.now() + HOLDER_WAIT_MS;
  for (;;) {
    const answer = location.databaseUrl
      ? undefined
      : await askFolderHolder(location.dataDir, request);
    if (answer) return answer.result as TaskResult<Name>;

    const database = await openNamedDatabase(location).catch((error: unknown) => {
      if (!(error instanceof FolderInUseError) || Date.now() > giveUpAt) throw error;
    });
    if (!database) {
      await sleep(100);
      continue;
    }
    try {
      // A backup taken before an upgrade must hold the old schema.
      if (name !== 'backup') await migrate(database);
      return (await performTask(database, request)) as TaskResult<Name>;
    } finally {
      await database.close();
    }
  }
}

export async function restore(file: string): Promise<RestoreResult> {
  const database = await openNamedDatabase(readLocation(process.env));
  return restoreBackup(database, file).finally(() => database.close());
}
