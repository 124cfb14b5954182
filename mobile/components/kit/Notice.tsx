import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { t } from '@/lib/text';
import { Button } from './Button';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  waiting: 'time',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon = ICONS[tone],
  action,
  children,
}: NoticeProps): ReactElement {
  const { text, fill } = TONES[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2 rounded-xl p-3 bg-${fill}`}
    >
      <Icon name={icon} color={text} />
      <View className="flex-1 items-start gap-0.5">
        {title ? (
          <Text variant="label" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color="ink">{message}</Text> : null}
        {children}
        {action && <Button size="small" variant="secondary" {...action} />}
      </View>
    </View>
  );
}

/** Shows a failed action's message, and nothing while there is none. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: Error | null | undefined;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={error.message} action={action} />;
}

/** Shows only while the device is offline. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const online = useSyncExternalStore(
    (notify) => onlineManager.subscribe(notify),
    () => onlineManager.isOnline(),
  );
  if (online) return null;
  return (
    <Notice tone="waiting" icon="cloud-offline" title={t('common.offline')} message={message} />
  );
}
