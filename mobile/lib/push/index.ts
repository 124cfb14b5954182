import type { Notice } from '@marketplace/contract';
import { Platform } from 'react-native';

import { request } from '../api';
import { notices } from '../realtime';

/** What a push vendor would implement. */
export interface PushService {
  register: (token: string) => Promise<void>;
  /** Returns the function that stops listening. */
  onMessage: (handler: (notice: Notice) => void) => () => void;
  unregister: () => Promise<void>;
}

/** Signing out waits for this, so it must not take long. */
const UNREGISTER_TIMEOUT_MS = 2000;

let registered: string | undefined;

/** Delivers the socket's notices, so only while the app is open. */
export const pushService: PushService = {
  async register(token) {
    registered = token;
    await request('POST /devices', { body: { token, platform: Platform.OS } });
  },
  onMessage: notices.add,
  async unregister() {
    const token = registered;
    registered = undefined;
    if (!token) return;
    await request('DELETE /devices', { query: { token }, timeoutMs: UNREGISTER_TIMEOUT_MS });
  },
};
