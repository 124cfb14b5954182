import { type ReactElement, useEffect } from 'react';

import { ScreenStack } from '@/components/kit';
import { startQuickMoves } from '@/stores/quick-move-sender';

export const unstable_settings = { anchor: '(tabs)' };

export default function SellLayout(): ReactElement {
  useEffect(() => startQuickMoves(), []);
  return <ScreenStack />;
}
