import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: 'sign-in' };

export default function EntryLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
