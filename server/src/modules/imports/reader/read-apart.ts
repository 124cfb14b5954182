import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { Refusal } from '../../../platform/errors';
import type { Sheet, SheetRequest } from './read-sheet';
import type { SheetAnswer } from './sheet-reader';

const TIME_LIMIT_MS = 60_000;
const MEMORY_LIMIT_MB = 1024;

// The build puts the reader beside the server's other files. From source it needs tsx.
const extension = extname(import.meta.url);
const program = new URL(`./sheet-reader${extension}`, import.meta.url);
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

function run(request: SheetRequest): Promise<SheetAnswer> {
  return new Promise((resolve, reject) => {
    const reader = fork(program, {
      execArgv: [...loader, `--max-old-space-size=${MEMORY_LIMIT_MB}`],
      serialization: 'advanced',
      timeout: TIME_LIMIT_MS,
    });
    reader.once('message', (json: string) => {
      reader.disconnect();
      resolve(JSON.parse(json) as SheetAnswer);
    });
    reader.on('error', reject);
    reader.once('exit', (code, signal) =>
      reject(
        signal
          ? new Refusal('too_large', 'This file is too complex to read. Save it as CSV')
          : new Error(`The spreadsheet reader ended with code ${code}`),
      ),
    );
    reader.send(request);
  });
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * Reads a file in a process of its own, one file at a time. Parsing takes seconds and memory,
 * and neither may be taken from the customers who are checking out.
 */
export async function readApart(request: SheetRequest): Promise<Sheet> {
  const turn = queue.then(() => run(request));
  queue = turn.then(
    () => undefined,
    () => undefined,
  );
  const answer = await turn;
  if ('sheet' in answer) return answer.sheet;
  const { code, message, ...details } = answer.refusal;
  throw new Refusal(code, message, details);
}
