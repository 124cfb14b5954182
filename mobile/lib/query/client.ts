import type { RouteKey } from '@marketplace/contract';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const CACHE_LIFE_MS = 24 * 60 * 60 * 1000;

export type ReadKey = Extract<RouteKey, `GET ${string}`>;
export type ActionKey = Exclude<RouteKey, ReadKey>;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE_MS,
      // A retry made while offline waits for the connection. A time-out is shown at once.
      retry: (failed, error) => failed < 2 && ['offline', 'service_down'].includes(error.code),
    },
    // An action is never queued for later: the person must see how it ended.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** One record is cached under `[route, input]`, and a paged list under `[route, input, 'pages']`. */
export function queryKeyOf(key: ReadKey, input: object = {}): [ReadKey, object] {
  return [key, input];
}
