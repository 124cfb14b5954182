import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/kit';

export const unstable_settings = { anchor: '(tabs)' };

export default function ShopLayout(): ReactElement {
  return <ScreenStack />;
}
