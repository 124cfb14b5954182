import { setImmediate } from 'node:timers/promises';

/** Rows in memory at once. The embedded database also blocks the server while it writes them. */
export const PIECE_SIZE = 500;

/** Gives a long list a piece at a time, and lets other requests run between the pieces. */
export async function* inPieces<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += PIECE_SIZE) {
    yield items.slice(start, start + PIECE_SIZE);
    await setImmediate();
  }
}
