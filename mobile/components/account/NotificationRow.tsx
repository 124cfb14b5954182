import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

export function NotificationRow(): ReactElement {
  const enabled = useSession((session) => session.user?.notificationsEnabled ?? false);
  const change = useApiAction('PATCH /me', { onError: toastError });
  return (
    <SwitchRow
      icon="notifications-outline"
      label={t('account.notifications')}
      detail={t('account.notificationsDetail')}
      value={enabled}
      disabled={change.isPending}
      onChange={(notificationsEnabled) => change.mutate({ body: { notificationsEnabled } })}
    />
  );
}
