import type { ReactElement } from 'react';

import { SignOutButton } from '@/components/account/SignOutButton';
import { Header, OfflineNotice, QueryView, ScrollScreen } from '@/components/kit';
import { PartnerAccount } from '@/components/partner/PartnerAccount';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

export default function PartnerProfileRoute(): ReactElement {
  const query = useApiQuery('GET /partner/profile');
  return (
    <ScrollScreen header={<Header title={t('partner.tabs.profile')} />} onRefresh={query.refetch}>
      {query.data && <OfflineNotice />}
      <QueryView query={query}>{(profile) => <PartnerAccount profile={profile} />}</QueryView>
      <SignOutButton />
    </ScrollScreen>
  );
}
