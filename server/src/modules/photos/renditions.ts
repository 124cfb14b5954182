import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { limits } from '@marketplace/contract';
import { Refusal } from '../../platform/errors';
import { forkProgram, oneAtATime } from '../../platform/own-process';
import type { RenderAnswer, RenderRequest } from './photo-renderer';

export interface Renditions {
  image: Buffer;
  thumbnail: Buffer;
}

const TIME_LIMIT_MS = 60_000;
/** A product's photos come one after another, and starting a process takes as long as a photo. */
const LINGER_MS = 5000;

const inTurn = oneAtATime();
let resting: ChildProcess | undefined;
let dismissal: NodeJS.Timeout | undefined;

function startRenderer(): ChildProcess {
  const renderer = forkProgram('photo-renderer', import.meta.url, { serialization: 'advanced' });
  // It ends by itself once this process has gone, and does not keep it alive.
  renderer.unref();
  renderer.channel?.unref();
  // The upload that is waiting hears of an error; an unheard one would end this process.
  return renderer.on('error', () => {});
}

async function askRenderer(request: RenderRequest): Promise<RenderAnswer> {
  clearTimeout(dismissal);
  const renderer = resting?.connected && !resting.killed ? resting : startRenderer();
  const dismiss = (): boolean => renderer.kill('SIGKILL');
  const deadline = setTimeout(dismiss, TIME_LIMIT_MS);
  const asking = new AbortController();
  try {
    renderer.send(request);
    const [answer] = await Promise.race([
      once(renderer, 'message', asking),
      once(renderer, 'exit', asking).then(([code, signal]) => {
        throw new Error(`The photo renderer ended with ${signal ?? code}`);
      }),
    ]);
    return answer as RenderAnswer;
  } finally {
    asking.abort();
    clearTimeout(deadline);
    resting = renderer;
    dismissal = setTimeout(dismiss, LINGER_MS).unref();
  }
}

/**
 * Judges an uploaded file by its content. Decoding can take hundreds of megabytes, which a process
 * does not give back, so it is done in one that ends when the uploads do.
 */
export async function renderUpload(path: string): Promise<Renditions> {
  const answer = await inTurn(() => askRenderer({ path, maxPixels: limits.photoPixels }));
  if (answer === 'too many pixels') {
    throw new Refusal('too_large', `Use a photo of at most ${limits.photoPixels / 1e6} megapixels`);
  }
  if (answer === 'unreadable') {
    throw new Refusal(
      'unreadable_file',
      'This is not a photo that we can read. Use JPEG, PNG or WebP',
    );
  }
  return answer;
}
