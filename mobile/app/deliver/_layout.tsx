import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/kit';
import { useLocationSharing } from '@/hooks/partner/use-location-sharing';

export const unstable_settings = { anchor: '(tabs)' };

export default function DeliverLayout(): ReactElement {
  useLocationSharing();
  return <ScreenStack />;
}
