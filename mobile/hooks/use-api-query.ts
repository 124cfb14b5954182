import type { Page, RouteReply } from '@marketplace/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiInput } from '@/lib/api';
import { queryKeyOf, type ReadKey } from '@/lib/query/client';
import { read } from '@/lib/query/read';

import { useScreenFocused } from './use-screen-focused';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while one for new input loads, as a search should. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

type Arguments<Key extends ReadKey> =
  object extends ApiInput<Key>
    ? [input?: ApiInput<Key>, options?: ReadOptions]
    : [input: ApiInput<Key>, options?: ReadOptions];

type ListKey = { [Key in ReadKey]: RouteReply<Key> extends Page<unknown> ? Key : never }[ReadKey];
export type ItemOf<Key extends ListKey> = RouteReply<Key> extends Page<infer Item> ? Item : never;

export type ApiQuery<Data> = UseQueryResult<Data>;
export type ApiList<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & { items: Item[] };

/** A screen that is out of sight fetches nothing, and catches up when it is shown again. */
function useReadOptions({ keepPrevious, ...options }: ReadOptions = {}): Omit<
  ReadOptions,
  'keepPrevious'
> & { subscribed: boolean; placeholderData?: typeof keepPreviousData } {
  return {
    ...options,
    subscribed: useScreenFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useApiQuery<Key extends ReadKey>(
  key: Key,
  ...[input, options]: Arguments<Key>
): ApiQuery<RouteReply<Key>> {
  return useQuery<unknown>({
    ...useReadOptions(options),
    queryKey: queryKeyOf(key, input),
    queryFn: ({ signal }) => read(key, { ...input, signal }),
  }) as ApiQuery<RouteReply<Key>>;
}

/** `items` holds every page loaded so far. */
export function useApiList<Key extends ListKey>(
  key: Key,
  ...[input, options]: Arguments<Key>
): ApiList<ItemOf<Key>> {
  const list = useInfiniteQuery({
    ...useReadOptions(options),
    queryKey: [...queryKeyOf(key, input), 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) => {
      const query = { ...(input as { query?: object } | undefined)?.query, cursor: pageParam };
      const call = { ...input, query, signal };
      return read(key, call) as Promise<Page<ItemOf<Key>>>;
    },
    getNextPageParam: (page: Page<ItemOf<Key>>) => page.nextCursor ?? undefined,
  });
  const { data } = list;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { ...list, items };
}
