import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/tokens';
import { t } from '@/lib/text';
import { Button } from './Button';
import { View } from './elements';
import { IconDisc, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { TONES, type Tone } from './tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  otherAction?: EmptyStateProps['action'];
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  otherAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconDisc name={icon} size={88} color={TONES[tone].text} fill={TONES[tone].fill} />
      <Heading variant="headline" className="mt-2 text-center">
        {title}
      </Heading>
      {message ? <Text className="text-center">{message}</Text> : null}
      {action && <Button {...action} className="mt-3 min-w-48" />}
      {otherAction && <Button {...otherAction} variant="link" />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
    </View>
  );
}

type QueryProgress = Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
  refetch: () => Promise<unknown>;
};

/** What stands in for a query that has no data yet: offline, failed or loading. */
export function QueryPlaceholder({ query }: { query: QueryProgress }): ReactElement {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('common.offlineHint')}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={query.error.message}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} />
  ) : (
    <>{children(query.data)}</>
  );
}
