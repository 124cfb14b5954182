import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/kit';

export const unstable_settings = { anchor: 'sign-in' };

export default function EntryLayout(): ReactElement {
  return <ScreenStack />;
}
