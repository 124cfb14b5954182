import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';

export const unstable_settings = { anchor: '(tabs)' };

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.surface } };

export default function SellLayout(): ReactElement {
  return <Stack screenOptions={screenOptions} />;
}
