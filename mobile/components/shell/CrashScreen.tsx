import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '@/components/kit/States';
import { t } from '@/lib/text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  // React remembers a screen whose code failed to download; only a reload fetches it again.
  const tryAgain = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry());
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: tryAgain }}
    />
  );
}
