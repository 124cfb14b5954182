import type { Page } from '@marketplace/contract';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { ApiInput } from '@/lib/api';
import { queryKeyOf } from '@/lib/query/client';
import { PageWindow } from '@/lib/query/page-window';
import { read } from '@/lib/query/read';

import type { ItemOf } from '../use-api-query';
import { useOnline } from '../use-online';
import { useScreenFocused } from '../use-screen-focused';

const PAGE_SIZE = 50;

type LongKey = 'GET /vendor/products' | 'GET /stock-moves' | 'GET /vendor/reorder';
type Filter<Key extends LongKey> = ApiInput<Key> extends { query?: infer Query } ? Query : never;

export type LongList<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  /** For the list's `onRowsInView`. */
  showRows: (first: number, last: number) => void;
};

/**
 * A paged list that may run to thousands of live rows, of which a change reads again only those
 * near the screen. `owner` keeps two screens that ask the same from sharing a scroll position.
 */
export function useLongList<Key extends LongKey>(
  owner: string,
  key: Key,
  query?: Filter<Key> & object,
): LongList<ItemOf<Key>> {
  const identity = JSON.stringify([...queryKeyOf(key, { query }), 'pages', owner]);
  const queryKey = useMemo(() => JSON.parse(identity) as unknown[], [identity]);
  const pages = useMemo(() => new PageWindow<ItemOf<Key>>(queryKey), [queryKey]);
  useEffect(() => () => pages.close(), [pages]);

  const list = useInfiniteQuery({
    queryKey,
    subscribed: useScreenFocused(),
    // Offline, the last filter's rows would stay for good under the new filter's name.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }): Page<ItemOf<Key>> | Promise<Page<ItemOf<Key>>> => {
      const cursor = pageParam ?? undefined;
      const call = { query: { ...query, cursor, limit: PAGE_SIZE }, signal };
      return pages.reusable(cursor) ?? (read(key, call) as Promise<Page<ItemOf<Key>>>);
    },
    getNextPageParam: (page: Page<ItemOf<Key>>) => page.nextCursor ?? undefined,
  });

  const showRows = (first: number, last: number): void => {
    if (pages.show(first, last)) void list.refetch({ cancelRefetch: false });
  };
  return { ...list, showRows };
}
