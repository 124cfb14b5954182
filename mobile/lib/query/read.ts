import type { RouteReply } from '@marketplace/contract';

import { type RequestOptions, send } from '../api';
import type { ReadKey } from './client';

/** A screen asks for its data as it is drawn. Sending waits a turn, so that painting comes first. */
export async function read<Key extends ReadKey>(
  key: Key,
  input: RequestOptions,
): Promise<RouteReply<Key>> {
  await new Promise((resolve) => setTimeout(resolve));
  return send(key, input);
}
