import type { InstantWithDefault } from './columns';

export interface PlatformTables {
  market: { currency: string; demo: boolean };
  retryKeys: {
    userId: string;
    key: string;
    fingerprint: Buffer;
    reply: string;
    createdAt: InstantWithDefault;
  };
}
