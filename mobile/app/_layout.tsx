import '../global.css';

import { AppProviders } from '@/components/shell/AppProviders';
import { Overlays } from '@/components/kit/Overlays';
import { RoleStack } from '@/components/shell/RoleStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): React.JSX.Element {
  return (
    <AppProviders>
      <RoleStack />
      <Overlays />
    </AppProviders>
  );
}
