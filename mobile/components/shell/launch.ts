import * as SplashScreen from 'expo-splash-screen';

import { watchNetwork } from '@/lib/network';
import { restoreSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
watchNetwork();

/** Settles once the device's storage has been read. */
export const launched = restoreSession();
