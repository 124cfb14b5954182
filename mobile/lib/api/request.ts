import type { RouteInput, RouteKey, RouteReply } from '@marketplace/contract';
import axios, { type AxiosResponse } from 'axios';

import { createListeners } from '../listeners';
import { readToken } from '../storage/token';
import { type ApiError, offlineError, replyError, timedOutError } from './api-error';
import { serverAddress } from './server-address';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

type Sent<Key extends RouteKey> = RouteInput<Key>;
type OptionalPart<Key extends RouteKey> = {
  [Part in keyof Sent<Key>]: object extends Sent<Key>[Part] ? Part : never;
}[keyof Sent<Key>];

/** A route's params, query and body. A part that needs no fields can be left out. */
export type ApiInput<Key extends RouteKey> = Omit<Sent<Key>, OptionalPart<Key>> &
  Partial<Pick<Sent<Key>, OptionalPart<Key>>>;

export interface RequestOptions {
  /** Sent as Idempotency-Key. */
  retryKey?: string;
  /** Sent in place of a JSON body, with a longer time-out. */
  file?: FormData | Blob | ArrayBuffer;
  /** For a reply that is a file. */
  responseType?: 'text' | 'arraybuffer';
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type RequestInput<Key extends RouteKey> = ApiInput<Key> & RequestOptions;

type Arguments<Key extends RouteKey> =
  object extends ApiInput<Key> ? [input?: RequestInput<Key>] : [input: RequestInput<Key>];

type Call = RequestOptions & { params?: Record<string, string>; query?: object; body?: unknown };

/** Failures that concern the whole app: a lost sign-in, lost approval, a server out of reach. */
export const failures = createListeners<ApiError>();

function fileType(file: RequestOptions['file']): string | undefined {
  if (!file) return undefined;
  return file instanceof FormData ? 'multipart/form-data' : 'application/octet-stream';
}

async function exchange(key: RouteKey, call: Call, token: string | null): Promise<AxiosResponse> {
  const [method, path] = key.split(' ') as [string, string];
  const baseURL = serverAddress();
  const usualLimit = call.file || call.responseType ? FILE_TIMEOUT_MS : TIMEOUT_MS;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // Our own timer, because Android's native one restarts with every byte that arrives.
  const timer = setTimeout(abort, call.timeoutMs ?? usualLimit);
  call.signal?.addEventListener('abort', abort);
  try {
    return await axios.request({
      baseURL,
      method,
      url: path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(call.params?.[name] ?? '')),
      params: call.query,
      data: call.file ?? call.body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': call.retryKey,
        ...(call.file && { 'Content-Type': fileType(call.file) }),
      },
      responseType: call.responseType,
      signal: controller.signal,
      validateStatus: null,
      // There are no cookies, and axios would ask the browser for one before each request.
      withXSRFToken: false,
    });
  } catch (error) {
    if (call.signal?.aborted) throw error;
    if (controller.signal.aborted) throw timedOutError();
    const offline = offlineError();
    failures.tell(offline);
    throw offline;
  } finally {
    clearTimeout(timer);
    call.signal?.removeEventListener('abort', abort);
  }
}

/** A refusal is JSON even when a file was asked for. */
function errorBody({ data }: AxiosResponse): unknown {
  try {
    const body: unknown = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
    return typeof body === 'string' ? JSON.parse(body) : body;
  } catch {
    return null;
  }
}

/** `request` for generic code, where TypeScript cannot tell whether the input is optional. */
export async function send<Key extends RouteKey>(
  key: Key,
  input: RequestOptions,
): Promise<RouteReply<Key>> {
  const token = await readToken();
  const response = await exchange(key, input, token);
  if (response.status < 300) return response.data as RouteReply<Key>;
  const error = replyError(errorBody(response));
  // A late reply to the previous user must not sign out the present one.
  if (token && token === (await readToken())) failures.tell(error);
  throw error;
}

export function request<Key extends RouteKey>(
  key: Key,
  ...[input]: Arguments<Key>
): Promise<RouteReply<Key>> {
  return send(key, input ?? {});
}
