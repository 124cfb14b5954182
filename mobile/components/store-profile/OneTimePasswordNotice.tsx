import type { ReactElement } from 'react';

import { Notice } from '@/components/kit';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

export function OneTimePasswordNotice({ onChange }: { onChange: () => void }): ReactElement | null {
  const needed = useSession((session) => session.user?.mustChangePassword);
  if (!needed) return null;
  return (
    <Notice
      tone="warning"
      icon="key-outline"
      title={t('account.store.oneTimeTitle')}
      message={t('account.store.oneTimeMessage')}
      action={{ label: t('account.store.changePassword'), onPress: onChange }}
    />
  );
}
