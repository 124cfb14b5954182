import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Gives what a list calls near its end. The next page waits for a refresh that is under way, since
 * asking would cancel that and leave old figures on screen. It is asked for again if a live change
 * cancels it, since the list reports its end only once.
 */
export function useNextPage(query: UseInfiniteQueryResult<InfiniteData<unknown>>): () => void {
  const { data, hasNextPage, fetchStatus, isSuccess, fetchNextPage } = query;
  const pages = data?.pages.length;
  const [wantedAfter, setWantedAfter] = useState<number>();
  if (wantedAfter !== undefined && wantedAfter !== pages) setWantedAfter(undefined);

  const due = wantedAfter === pages && hasNextPage && isSuccess && fetchStatus === 'idle';
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, fetchNextPage]);

  return () => setWantedAfter(pages);
}
