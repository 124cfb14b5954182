import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '@/constants/tokens';
import { stackLayout } from './navigator-layouts';

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.surface } };

/** Each screen draws its own header. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack layout={stackLayout} screenOptions={screenOptions}>
      {children}
    </Stack>
  );
}
