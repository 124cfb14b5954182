import { create } from 'zustand';

import { deviceCountry } from '@/lib/countries';

interface PhoneSignIn {
  /** Whose dialling code a national number gets. */
  country: string;
  /** The number that a code was last asked for, and when the server allows asking again. */
  asked: { phone: string; resendAt: number } | null;
}

export const usePhoneSignIn = create<PhoneSignIn>(() => ({
  country: deviceCountry(),
  asked: null,
}));
