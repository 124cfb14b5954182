import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { RolePicker } from '@/components/entry/RolePicker';
import { areaOf, homeOf, useSession } from '@/stores/session';

export default function Start(): ReactElement {
  const area = useSession(areaOf);
  if (!area) return <RolePicker />;
  return <Redirect href={homeOf(area)} />;
}
