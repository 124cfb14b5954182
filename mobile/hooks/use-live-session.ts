import { useEffect } from 'react';

import { connectRealtime } from '@/lib/realtime';
import { syncSession, useSession } from '@/stores/session';

import { useApiQuery } from './use-api-query';

/** Keeps the user, the settings and the live connection current while someone is signed in. */
export function useLiveSession(): void {
  const uid = useSession((session) => session.user?.uid);
  const status = useSession((session) => session.user?.status);
  const { data: user } = useApiQuery('GET /me');
  const { data: config } = useApiQuery('GET /config');

  useEffect(() => syncSession({ user, config }), [user, config]);
  // The server decides a socket's access when it connects, so a new status needs a new one.
  useEffect(() => connectRealtime(), [uid, status]);
}
