import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { serverAddress } from '@/lib/api';
import { watchNetwork } from '@/lib/network';
import { queryClient } from '@/lib/query/client';
import { restoreSession, useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
watchNetwork();
void restoreSession();

/** Holds the splash screen until the device's storage has been read. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const ready = useSession((session) => session.ready);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // A build with no safe address stops here, and the error screen says why.
    serverAddress();
  }, [ready]);

  return ready && <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
