import type { PartnerProfile } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { DeletionRow } from '@/components/account/DeletionRow';
import { NotificationRow } from '@/components/account/NotificationRow';
import { ProfileHeading } from '@/components/account/ProfileHeading';
import { SettingRow, View } from '@/components/kit';
import { t } from '@/lib/text';

import { OnlineSwitch } from './OnlineSwitch';
import { PartnerDetailsSheet } from './PartnerDetailsSheet';

export function PartnerAccount({ profile }: { profile: PartnerProfile }): ReactElement {
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <>
      <ProfileHeading name={profile.name} detail={profile.phone} />
      <View>
        <OnlineSwitch />
        <SettingRow
          icon="person-outline"
          label={t('account.name')}
          detail={profile.name}
          onPress={edit}
        />
        <SettingRow
          icon={profile.vehicle === 'car' ? 'car-outline' : 'bicycle-outline'}
          label={t('partner.profile.vehicle')}
          detail={t(`partner.profile.vehicles.${profile.vehicle}`)}
          onPress={edit}
        />
        <NotificationRow />
        <DeletionRow />
      </View>
      {editing && <PartnerDetailsSheet profile={profile} onClose={() => setEditing(false)} />}
    </>
  );
}
