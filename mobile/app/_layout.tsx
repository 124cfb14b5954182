import '../global.css';

import { AppProviders } from '@/components/shell/AppProviders';
import { Overlays } from '@/components/kit/Overlays';
import { RoleStack } from '@/components/shell/RoleStack';

export default function RootLayout(): React.JSX.Element {
  return (
    <AppProviders>
      <RoleStack />
      <Overlays />
    </AppProviders>
  );
}
