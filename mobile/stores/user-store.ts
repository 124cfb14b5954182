import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { keysStartingWith, readJson, removeEntry, writeJson } from '@/lib/storage';
import { onWriteElsewhere } from '@/lib/storage/other-tabs';
import { t } from '@/lib/text';

import { showToast } from './overlays';

const PREFIX = 'user.';

// Read once at launch, so that a store has its saved state from its first render.
const saved = new Map<string, StorageValue<unknown>>();
const stores = new Map<string, { reload: () => unknown; reset: () => void }>();

const storage: PersistStorage<unknown> = {
  getItem: (key) => saved.get(key) ?? null,
  setItem: (key, value) => {
    saved.set(key, value);
    return writeJson(key, value).catch(() =>
      showToast({ message: t('network.deviceFull'), tone: 'danger' }),
    );
  },
  removeItem: (key) => {
    saved.delete(key);
    return removeEntry(key);
  },
};

/** A later version must be able to read what every earlier one stored. */
type Format<State> =
  | { version: 1; migrate?: never }
  | { version: number; migrate: (stored: unknown, storedVersion: number) => State };

/**
 * A zustand store that survives restarts and belongs to one user: it is emptied at sign out, and
 * when someone else signs in. Raise `version` when its shape changes.
 */
export function createUserStore<State extends object>(
  { name, version, migrate }: { name: string } & Format<NoInfer<State>>,
  initialise: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist<State, [], [], unknown>(initialise, {
      name: PREFIX + name,
      version,
      storage,
      migrate,
    }),
  );
  stores.set(PREFIX + name, {
    reload: () => store.persist.rehydrate(),
    reset: () => store.setState(store.getInitialState(), true),
  });
  return store;
}

async function load(key: string): Promise<void> {
  const value = await readJson<StorageValue<unknown>>(key);
  if (value) saved.set(key, value);
  await stores.get(key)?.reload();
}

export async function loadUserStores(): Promise<void> {
  await Promise.all((await keysStartingWith(PREFIX)).map(load));
}

// A tab that kept its own copy would save it over the other tab's cart or draft.
onWriteElsewhere((key) => {
  if (key.startsWith(PREFIX)) void load(key);
});

export async function clearUserStores(): Promise<void> {
  for (const store of stores.values()) store.reset();
  await Promise.all([...saved.keys()].map((key) => storage.removeItem(key)));
}
