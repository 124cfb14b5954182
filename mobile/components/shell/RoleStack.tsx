import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { colors } from '@/constants/tokens';
import { useLiveSession } from '@/hooks/use-live-session';
import { areaOf, useSession } from '@/stores/session';

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.surface } };

const GUARDED = ['(entry)', 'approval', 'shop', 'sell', 'deliver'] as const;

function LiveSession(): null {
  useLiveSession();
  return null;
}

/** Only one area exists at a time. Any other address falls back to the index, which leads on. */
export function RoleStack(): ReactNode {
  const area = useSession(areaOf);
  const signedIn = useSession((session) => session.user !== null);
  return (
    <>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="index" />
        {GUARDED.map((name) => (
          <Stack.Protected key={name} guard={name === area}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
      {signedIn && <LiveSession />}
    </>
  );
}
