import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/kit';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

import { PasswordSheet } from './StoreSheets';

/** Opens the form at once, since the vendor still has the operator's password to hand. */
export function OneTimePasswordNotice(): ReactElement | null {
  const needed = useSession((session) => session.user?.mustChangePassword);
  const [open, setOpen] = useState(true);
  if (!needed) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="key-outline"
        title={t('account.store.oneTimeTitle')}
        message={t('account.store.oneTimeMessage')}
        action={{ label: t('account.store.changePassword'), onPress: () => setOpen(true) }}
      />
      {open && <PasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}
