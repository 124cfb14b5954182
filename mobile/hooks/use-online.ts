import { useSyncExternalStore } from 'react';

import { isOnline, onOnlineChange } from '@/lib/network';

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
