import { randomUUID } from 'node:crypto';
import {
  type ErrorReply,
  type RouteDefinition,
  type RouteInput,
  type RouteKey,
  type RouteReply,
  routes,
} from '@marketplace/contract';

export type Input<Key extends RouteKey> = Partial<RouteInput<Key>> & { retryKey?: string };

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body & Partial<ErrorReply>;
}

export interface ApiClient {
  /** Gives whatever the server answers. A route that needs a retry key gets a new one. */
  attempt<Key extends RouteKey>(key: Key, input?: Input<Key>): Promise<Answer<RouteReply<Key>>>;
  /** Gives the body, and throws unless the server said yes. */
  call<Key extends RouteKey>(key: Key, input?: Input<Key>): Promise<RouteReply<Key>>;
}

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  retryKey?: string;
}

function buildRequest(
  origin: string,
  token: string | undefined,
  key: RouteKey,
  input: AnyInput,
): Request {
  const route: RouteDefinition = routes[key];
  const [method, path] = key.split(' ') as [string, string];
  const url = new URL(
    path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(input.params?.[name] ?? '')),
    origin,
  );
  for (const [name, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
  }
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  if (route.retryKey) headers.set('idempotency-key', input.retryKey ?? randomUUID());

  const { body } = input;
  if (body === undefined || body instanceof FormData) {
    return new Request(url, { method, headers, body });
  }
  const isFile = body instanceof Uint8Array;
  headers.set('content-type', isFile ? 'application/octet-stream' : 'application/json');
  return new Request(url, {
    method,
    headers,
    body: isFile ? new Uint8Array(body) : JSON.stringify(body),
  });
}

export function apiClient(origin: string, token?: string): ApiClient {
  const client: ApiClient = {
    async attempt(key, input = {}) {
      const response = await fetch(buildRequest(origin, token, key, input as AnyInput));
      const isJson = response.headers.get('content-type')?.includes('json');
      const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body: body as never };
    },
    async call(key, input) {
      const { status, body } = await client.attempt(key, input);
      if (status !== 200) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
  return client;
}
