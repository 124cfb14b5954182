// The program that read-apart.ts starts for each file. It answers each message with one of its own.
// The files in this folder import the contract deeply: loading its schemas would take longer than
// reading most spreadsheets.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { ErrorReply } from '@marketplace/contract';
import { Refusal } from '../../../platform/errors';
import { type Identity, identityOf } from '../identity';
import { inPieces } from '../pieces';
import { readSheet, type Sheet, type SheetRequest } from './read-sheet';
import type { SheetRow } from './rows';

export interface SheetOutline {
  facts: Omit<Sheet, 'rows'>;
  /** Of the rows that could be read. */
  identities: Identity[];
}

export type FirstAnswer = SheetOutline | { refusal: ErrorReply };

async function answer(reply: FirstAnswer | SheetRow[]): Promise<void> {
  process.send?.(reply);
  await once(process, 'message');
}

const [request] = (await once(process, 'message')) as [Omit<SheetRequest, 'bytes'>];
try {
  const { rows, ...facts } = await readSheet({ ...request, bytes: await buffer(process.stdin) });
  await answer({ facts, identities: rows.filter((row) => !row.reason).map(identityOf) });
  for await (const piece of inPieces(rows)) await answer(piece);
  await answer([]);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  await answer({ refusal: { code: error.code, message: error.message, ...error.details } });
}
