import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/kit';
import { t } from '@/lib/text';

export default function NotFound(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('network.notFoundTitle')}
        action={{ label: t('network.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
