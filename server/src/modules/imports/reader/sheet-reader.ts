// The program that read-apart.ts starts for each file.
import type { ErrorReply } from '@marketplace/contract';
import { Refusal } from '../../../platform/errors';
import { readSheet, type Sheet, type SheetRequest } from './read-sheet';

export type SheetAnswer = { sheet: Sheet } | { refusal: ErrorReply };

async function answer(request: SheetRequest): Promise<SheetAnswer> {
  try {
    return { sheet: await readSheet(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, ...error.details } };
  }
}

process.on('message', (request: SheetRequest) => {
  // As JSON, which leaves out the blank values and is quicker to take in than objects are.
  void answer(request).then((reply) => process.send?.(JSON.stringify(reply)));
});
