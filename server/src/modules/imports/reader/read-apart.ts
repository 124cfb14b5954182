import type { ChildProcess, Serializable } from 'node:child_process';
import { Refusal } from '../../../platform/errors';
import { forkProgram, oneAtATime } from '../../../platform/own-process';
import { oneAhead } from '../pieces';
import type { SheetRequest } from './read-sheet';
import type { SheetRow } from './rows';
import type { FirstAnswer, SheetOutline } from './sheet-reader';

const TIME_LIMIT_MS = 60_000;
const MEMORY_LIMIT_MB = 1024;

export interface OpenSheet extends SheetOutline {
  pieces: AsyncIterable<SheetRow[]>;
}

type SheetUser<Result> = (sheet: OpenSheet) => Promise<Result>;
type Ask = <Answer>(message: Serializable) => Promise<Answer>;

function conversationWith(reader: ChildProcess): Ask {
  let fault: Error | undefined;
  let fail: ((error: Error) => void) | undefined;
  const end = (error: Error): void => {
    fault ??= error;
    fail?.(fault);
  };
  reader.on('error', end);
  reader.once('exit', (code, signal) =>
    end(
      signal
        ? new Refusal('too_large', 'This file is too complex to read. Save it as CSV')
        : new Error(`The spreadsheet reader ended with code ${code}`),
    ),
  );
  return <Answer>(message: Serializable) =>
    new Promise<Answer>((resolve, reject) => {
      if (fault) return reject(fault);
      fail = reject;
      reader.once('message', (answer) => resolve(answer as Answer));
      reader.send(message, () => undefined);
    });
}

async function* piecesFrom(ask: Ask): AsyncGenerator<SheetRow[]> {
  for (;;) {
    const piece = await ask<SheetRow[]>('more');
    if (piece.length === 0) return;
    yield piece;
  }
}

async function run<Result>(
  { bytes, ...request }: SheetRequest,
  use: SheetUser<Result>,
): Promise<Result> {
  const reader = forkProgram('sheet-reader', import.meta.url, {
    execArgv: [`--max-old-space-size=${MEMORY_LIMIT_MB}`],
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
    timeout: TIME_LIMIT_MS,
  });
  try {
    const ask = conversationWith(reader);
    // If the pipe breaks, the way that the reader ended says why.
    reader.stdin?.on('error', () => undefined).end(bytes);
    const answer = await ask<FirstAnswer>(request);
    if ('facts' in answer) return await use({ ...answer, pieces: oneAhead(piecesFrom(ask)) });
    const { code, message, ...details } = answer.refusal;
    throw new Refusal(code, message, details);
  } finally {
    reader.kill();
  }
}

const inTurn = oneAtATime();

/**
 * Reads a file in a process of its own, one file at a time, and takes its rows from there in
 * pieces. Parsing costs time and memory, and neither may be taken from customers checking out.
 */
export function readApart<Result>(request: SheetRequest, use: SheetUser<Result>): Promise<Result> {
  return inTurn(() => run(request, use));
}
