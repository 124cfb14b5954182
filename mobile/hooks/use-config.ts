import type { MarketConfig } from '@marketplace/contract';

import { useSession } from '@/stores/session';

/** The marketplace's settings. For signed-in screens, where they are always at hand. */
export function useConfig(): MarketConfig {
  const config = useSession((session) => session.config);
  if (!config) throw new Error('useConfig needs a signed-in user');
  return config;
}
