import { Stack } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect } from 'react';

import { ScreenStack } from '@/components/kit';
import { useLiveSession } from '@/hooks/use-live-session';
import { useNotices } from '@/hooks/use-notices';
import { areaOf, useSession } from '@/stores/session';

import { preloadScreens } from './preload-screens';

/** Lets the first screen load and paint first. */
const PRELOAD_DELAY_MS = 1500;

const GUARDED = ['(entry)', 'approval', 'shop', 'sell', 'deliver'] as const;

function LiveSession(): null {
  useLiveSession();
  useNotices();
  return null;
}

/** Only one area exists at a time. Any other address falls back to the index, which leads on. */
export function RoleStack(): ReactNode {
  const area = useSession(areaOf);
  const signedIn = useSession((session) => session.user !== null);
  // The socket and the account's requests wait for the first screen.
  const drawn = useDeferredValue(true, false);

  useEffect(() => {
    if (!area) return;
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [area]);

  return (
    <>
      <ScreenStack>
        <Stack.Screen name="index" />
        {GUARDED.map((name) => (
          <Stack.Protected key={name} guard={name === area}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </ScreenStack>
      {signedIn && drawn && <LiveSession />}
    </>
  );
}
