import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeCheck } from '@/components/entry/CodeCheck';
import { usePhoneSignIn } from '@/stores/phone-sign-in';
import { useSession } from '@/stores/session';

export default function Code(): ReactElement {
  const role = useSession((session) => session.role);
  const asked = usePhoneSignIn((state) => state.asked);
  if (!asked || !role || role === 'vendor') return <Redirect href="/sign-in" />;
  return <CodeCheck role={role} {...asked} />;
}
