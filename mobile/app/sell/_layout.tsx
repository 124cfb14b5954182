import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { colors } from '@/constants/tokens';
import { startQuickMoves } from '@/stores/quick-move-sender';

export const unstable_settings = { anchor: '(tabs)' };

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.surface } };

export default function SellLayout(): ReactElement {
  useEffect(() => startQuickMoves(), []);
  return <Stack screenOptions={screenOptions} />;
}
