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

/**
 * Starts to fetch or make each piece before the one before it is used, so that the server works
 * while the database or the reader does.
 */
export async function* oneAhead<Piece>(pieces: AsyncIterator<Piece>): AsyncGenerator<Piece> {
  let coming = pieces.next();
  try {
    for (let step = await coming; !step.done; step = await coming) {
      coming = pieces.next();
      // Its failure is raised when its turn comes.
      coming.catch(() => undefined);
      yield step.value;
    }
  } finally {
    await coming.catch(() => undefined);
  }
}
