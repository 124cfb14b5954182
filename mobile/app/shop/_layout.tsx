import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: '(tabs)' };

export default function ShopLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
