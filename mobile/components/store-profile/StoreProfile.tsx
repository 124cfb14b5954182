import type { OwnStore } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { DeletionRow } from '@/components/account/DeletionRow';
import { NotificationRow } from '@/components/account/NotificationRow';
import { SignOutButton } from '@/components/account/SignOutButton';
import {
  Card,
  Header,
  OfflineNotice,
  QueryView,
  ScrollScreen,
  SettingRow,
  SwitchRow,
  View,
} from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';
import { unsavedStockWork } from '@/stores/unsaved-stock';

import { OneTimePasswordPrompt } from './OneTimePasswordPrompt';
import { StoreHeading } from './StoreHeading';
import { PasswordSheet, PickupAddressSheet, StoreDetailsSheet } from './StoreSheets';

const SHEETS = { details: StoreDetailsSheet, pickup: PickupAddressSheet, password: PasswordSheet };

function StoreSettings({ store }: { store: OwnStore }): ReactElement {
  const [editing, setEditing] = useState<keyof typeof SHEETS | null>(null);
  const opening = useApiAction('PATCH /vendor/store', { onError: toastError });
  const EditSheet = editing && SHEETS[editing];
  return (
    <>
      <OfflineNotice />
      <OneTimePasswordPrompt />
      <StoreHeading store={store} />
      <Card variant="warm" className="px-4 py-1">
        <SwitchRow
          label={t('account.store.open')}
          detail={t(store.isOpen ? 'account.store.openDetail' : 'account.store.closedDetail')}
          value={store.isOpen}
          disabled={opening.isPending}
          onChange={(isOpen) => opening.mutate({ body: { isOpen } })}
        />
      </Card>
      <View>
        <SettingRow
          icon="storefront-outline"
          label={t('account.store.details')}
          detail={[store.category, store.ownerName, store.phone].join(' · ')}
          onPress={() => setEditing('details')}
        />
        <SettingRow
          icon="location-outline"
          label={t('account.store.pickupAddress')}
          detail={addressLines(store.pickupAddress)}
          onPress={() => setEditing('pickup')}
        />
        <SettingRow
          icon="pie-chart-outline"
          label={t('account.store.commission')}
          detail={t('account.store.commissionDetail', { percent: store.commissionPct })}
        />
        <SettingRow
          icon="key-outline"
          label={t('account.store.changePassword')}
          onPress={() => setEditing('password')}
        />
        <NotificationRow />
        <DeletionRow />
      </View>
      {EditSheet && <EditSheet store={store} onClose={() => setEditing(null)} />}
    </>
  );
}

export function StoreProfile(): ReactElement {
  const store = useApiQuery('GET /vendor/store');
  return (
    <ScrollScreen
      header={<Header title={t('account.store.title')} subtitle={t('account.store.subtitle')} />}
      onRefresh={store.refetch}
    >
      <QueryView query={store}>{(data) => <StoreSettings store={data} />}</QueryView>
      <SignOutButton unsavedWork={unsavedStockWork} />
    </ScrollScreen>
  );
}
