import type { ReactElement } from 'react';

import { DeletionRow } from '@/components/account/DeletionRow';
import { SignOutButton } from '@/components/account/SignOutButton';
import { EntryFrame, Notice, OfflineNotice, Text } from '@/components/kit';
import { OneTimePasswordPrompt } from '@/components/store-profile/OneTimePasswordPrompt';
import { StoreHeading } from '@/components/store-profile/StoreHeading';
import { useApiQuery } from '@/hooks/use-api-query';
import { useConfig } from '@/hooks/use-config';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

/** A suspended user has no live connection to hear of a change on. */
const CHECK_EVERY_MS = 15_000;

function PendingStore(): ReactElement | null {
  const { demo } = useConfig();
  const store = useApiQuery('GET /vendor/store').data;
  if (!store) return null;
  return (
    <>
      <OneTimePasswordPrompt />
      <StoreHeading store={store} />
      {demo && (
        <Notice title={t('entry.demoTitle')} message={t('entry.demoApproval')}>
          <Text variant="caption" color="ink" weight="semibold" selectable>
            {`UPDATE vendors SET status = 'approved' WHERE id = '${store.id}';`}
          </Text>
        </Notice>
      )}
    </>
  );
}

export function ApprovalStatus(): ReactElement {
  const user = useSession((session) => session.user);
  const state = user?.status === 'suspended' ? 'suspended' : 'pending';
  useApiQuery('GET /me', {}, { refetchInterval: CHECK_EVERY_MS });
  return (
    <EntryFrame title={t(`entry.${state}.title`)} subtitle={t(`entry.${state}.message`)}>
      <OfflineNotice />
      {user?.role === 'vendor' && state === 'pending' && <PendingStore />}
      <DeletionRow />
      <SignOutButton />
    </EntryFrame>
  );
}
