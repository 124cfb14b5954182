import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { t } from '../text';

const DEVELOPMENT_PORT = 3000;

/** Throws when this build has no address that is safe to send a token to. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (Platform.OS === 'web') return configured || window.location.origin;
  if (configured) {
    if (!__DEV__ && !/^https:\/\//i.test(configured)) throw new Error(t('network.insecureAddress'));
    return configured;
  }
  // In development the server is usually on the computer that serves the bundle.
  const bundlerHost = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!bundlerHost) throw new Error(t('network.noAddress'));
  return `http://${bundlerHost}:${DEVELOPMENT_PORT}`;
}

/** An image source for one of the server's photos. Lists should ask for thumbnails. */
export function photoSource(
  url: string | null | undefined,
  size: 'thumb' | 'full',
): { uri: string } | undefined {
  if (!url) return undefined;
  return { uri: `${serverAddress()}${url}${size === 'thumb' ? '?size=thumb' : ''}` };
}
