import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Header, OfflineNotice, ScrollScreen, SettingRow, View } from '@/components/kit';
import { t } from '@/lib/text';
import { useSession } from '@/stores/session';

import { CustomerDetailsSheet } from './CustomerDetailsSheet';
import { DeletionRow } from './DeletionRow';
import { NotificationRow } from './NotificationRow';
import { ProfileHeading } from './ProfileHeading';
import { SignOutButton } from './SignOutButton';

export function CustomerAccount(): ReactElement | null {
  const user = useSession((session) => session.user);
  const [editing, setEditing] = useState(false);
  if (!user) return null;
  return (
    <ScrollScreen header={<Header strip title={t('account.title')} />}>
      <OfflineNotice />
      <ProfileHeading name={user.name || t('account.noName')} detail={user.phone} />
      <View>
        <SettingRow
          icon="person-outline"
          label={t('account.name')}
          detail={user.name || t('account.notSet')}
          onPress={() => setEditing(true)}
        />
        <SettingRow
          icon="mail-outline"
          label={t('account.email')}
          detail={user.email ?? t('account.notSet')}
          onPress={() => setEditing(true)}
        />
        <SettingRow
          icon="location-outline"
          label={t('addresses.title')}
          onPress={() => router.navigate('/shop/addresses')}
        />
        <NotificationRow />
        <DeletionRow />
      </View>
      <SignOutButton />
      {editing && <CustomerDetailsSheet user={user} onClose={() => setEditing(false)} />}
    </ScrollScreen>
  );
}
