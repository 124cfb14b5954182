import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeCheck } from '@/components/entry/CodeCheck';
import { useCodeRequestStore } from '@/stores/code-request';
import { useSession } from '@/stores/session';

export default function Code(): ReactElement {
  const role = useSession((session) => session.role);
  const asked = useCodeRequestStore((state) => state.asked);
  if (!asked || !role || role === 'vendor') return <Redirect href="/sign-in" />;
  return <CodeCheck role={role} {...asked} />;
}
