import type { Role } from '@marketplace/contract';
import type { ReactElement, ReactNode } from 'react';

import { Button, EntryFrame, Notice } from '@/components/kit';
import { t } from '@/lib/text';
import { chooseRole, useSession } from '@/stores/session';

import { DemoHint } from './DemoHint';

const changeRole = (): void => chooseRole(null);

export function SignInFrame({ role, children }: { role: Role; children: ReactNode }): ReactElement {
  const expired = useSession((session) => session.expired);
  return (
    <EntryFrame
      title={t(`entry.roles.${role}.title`)}
      subtitle={t(role === 'vendor' ? 'entry.vendorSubtitle' : 'entry.phoneSubtitle')}
      back={changeRole}
    >
      {expired && <Notice tone="waiting" message={t('entry.expired')} />}
      {children}
      <Button label={t('entry.changeRole')} variant="link" size="small" onPress={changeRole} />
      <DemoHint role={role} />
    </EntryFrame>
  );
}
