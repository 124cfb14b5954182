import { create } from 'zustand';

import { deviceCountry } from '@/lib/countries';

interface CodeRequestState {
  /** Whose dialling code a national number gets. */
  country: string;
  /** The number that a code was last asked for, and when the server allows asking again. */
  asked: { phone: string; resendAt: number } | null;
}

export const useCodeRequestStore = create<CodeRequestState>(() => ({
  country: deviceCountry(),
  asked: null,
}));
