import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocationSharing } from '@/hooks/partner/use-location-sharing';

export const unstable_settings = { anchor: '(tabs)' };

export default function DeliverLayout(): ReactElement {
  useLocationSharing();
  return <Stack screenOptions={{ headerShown: false }} />;
}
