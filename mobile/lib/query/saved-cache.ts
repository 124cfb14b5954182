import { dehydrate, type DehydratedState, hydrate, type InfiniteData } from '@tanstack/react-query';

import { readJson, removeEntry, writeJson } from '../storage';
import { queryClient } from './client';

/** Raise the number when replies change shape, so that old ones are not shown. */
const STORAGE_KEY = 'server.cache.1';
/** Android cannot read an entry past about 2 MB, and a character can take three bytes. */
const MAX_CACHE_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 500;
const PAGES_KEPT = 2;
const NEVER_SAVED = /^POST |^GET \/(me$|config|geo|imports|exports|vendor\/count-sheet)/;

type SavedQuery = DehydratedState['queries'][number];

let pendingSave: ReturnType<typeof setTimeout> | undefined;

function savedPart({ queryKey, state }: SavedQuery): unknown {
  if (queryKey[2] === 'pages') {
    const { pages, pageParams } = state.data as InfiniteData<unknown>;
    return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  }
  // This storage is not encrypted.
  if (queryKey[0] === 'GET /orders/:id')
    return { ...(state.data as object), handoverCode: undefined };
  return state.data;
}

/** The most recently fetched answers that fit. */
function answersToSave(): SavedQuery[] {
  let room = MAX_CACHE_CHARACTERS;
  return dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      state.data !== undefined && !NEVER_SAVED.test(String(queryKey[0])),
  })
    .queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query): SavedQuery => {
      const settled = { status: 'success', error: null, fetchFailureReason: null } as const;
      return { ...query, state: { ...query.state, ...settled, data: savedPart(query) } };
    })
    .filter((query) => {
      const size = JSON.stringify(query).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

function save(): void {
  pendingSave = undefined;
  writeJson(STORAGE_KEY, answersToSave()).catch((error) =>
    console.warn('Could not save the cache', error),
  );
}

/** Loads the saved answers, and saves new ones from now on. */
export async function restoreCache(): Promise<void> {
  const queries = (await readJson<SavedQuery[]>(STORAGE_KEY)) ?? [];
  hydrate(queryClient, { queries, mutations: [] });
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      pendingSave ??= setTimeout(save, SAVE_DELAY_MS);
    }
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await removeEntry(STORAGE_KEY);
}
