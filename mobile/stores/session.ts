import type { MarketConfig, Role, SignedIn, User } from '@marketplace/contract';
import { create } from 'zustand';

import { failures, request } from '@/lib/api';
import { pushService } from '@/lib/push';
import { queryClient } from '@/lib/query/client';
import { clearCache, restoreCache } from '@/lib/query/saved-cache';
import { readJson, writeJson } from '@/lib/storage';
import { dropToken, readToken, saveToken } from '@/lib/storage/token';

import { clearUserStores, loadUserStores } from './user-store';

const STORAGE_KEY = 'session';
const LOGOUT_TIMEOUT_MS = 3000;

interface SavedSession {
  /** The choice made in the role picker. */
  role: Role | null;
  user: User | null;
  /** Whose cart and drafts are on this device. It outlives a sign-in that expired. */
  ownerId: string | null;
  /** Always there while someone is signed in. */
  config: MarketConfig | null;
}

interface Session extends SavedSession {
  /** What was saved on the device has been read. */
  ready: boolean;
  /** The server ended the sign-in, and the sign-in screen should say so. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({
  ready: false,
  expired: false,
  role: null,
  user: null,
  ownerId: null,
  config: null,
}));

let leaving = false;

function update(changes: Partial<Session>): void {
  useSession.setState(changes);
  const { role, user, ownerId, config } = useSession.getState();
  writeJson(STORAGE_KEY, { role, user, ownerId, config } satisfies SavedSession).catch((error) =>
    console.warn('Could not save the session', error),
  );
}

async function begin(user: User, config: MarketConfig): Promise<void> {
  if (useSession.getState().ownerId !== user.uid) await clearUserStores();
  update({ user, config, role: user.role, ownerId: user.uid, expired: false });
}

async function load(): Promise<void> {
  const [saved, token] = await Promise.all([
    readJson<SavedSession>(STORAGE_KEY),
    readToken(),
    loadUserStores(),
    restoreCache(),
  ]);
  useSession.setState({ ...saved, user: token ? (saved?.user ?? null) : null });
  if (saved?.user && token) return;
  await clearCache();
  if (token) await begin(...(await Promise.all([request('GET /me'), request('GET /config')])));
}

/** Reads the device's storage at launch. Whatever cannot be read means signing in again. */
export async function restoreSession(): Promise<void> {
  await load().catch((error) => console.warn('Could not restore the session', error));
  useSession.setState({ ready: true });
}

export function chooseRole(role: Role | null): void {
  update({ role, expired: false });
}

export async function signIn({ token, user }: SignedIn, config: MarketConfig): Promise<void> {
  await saveToken(token);
  await begin(user, config);
}

/** Takes what the server now says about the user and the marketplace. */
export function syncSession({ user, config }: { user?: User; config?: MarketConfig }): void {
  const current = useSession.getState();
  if (config) update({ config });
  if (!user || !current.user || !current.config) return;
  if (user.uid === current.user.uid) return update({ user });
  // Browser tabs share their storage, so the saved token can be another tab's user's.
  void queryClient.resetQueries();
  void begin(user, config ?? current.config);
}

/** Works offline too: the device forgets everything whether or not the server was told. */
export async function signOut(): Promise<void> {
  leaving = true;
  await pushService.unregister().catch(() => undefined);
  await request('POST /auth/logout', { timeoutMs: LOGOUT_TIMEOUT_MS }).catch(() => undefined);
  const dropped = dropToken();
  update({ role: null, user: null, ownerId: null, expired: false });
  leaving = false;
  await Promise.all([dropped, clearCache(), clearUserStores()]);
}

async function expire(): Promise<void> {
  const dropped = dropToken();
  update({ user: null, expired: true });
  await Promise.all([dropped, clearCache()]);
}

failures.add((error) => {
  if (error.code === 'not_signed_in' && !leaving) void expire();
  if (error.code === 'not_approved') void queryClient.invalidateQueries({ queryKey: ['GET /me'] });
});

const ROLE_AREAS = { customer: 'shop', vendor: 'sell', partner: 'deliver' } as const;

export type Area = (typeof ROLE_AREAS)[Role] | '(entry)' | 'approval';

/** The one part of the app that is open now; null until a role is chosen. */
export function areaOf({ role, user }: SavedSession): Area | null {
  if (!user) return role && '(entry)';
  return user.status === 'approved' ? ROLE_AREAS[user.role] : 'approval';
}

export const homeOf = (area: Area): `/${Exclude<Area, '(entry)'> | 'sign-in'}` =>
  area === '(entry)' ? '/sign-in' : `/${area}`;

/** Where the app was last open. Only `restoreSession` finds out whether that still holds. */
export async function savedArea(): Promise<Area | null> {
  const saved = await readJson<SavedSession>(STORAGE_KEY);
  return saved && areaOf(saved);
}
