import { type ReactElement, useState } from 'react';

import { SwitchRow, View } from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { useOnline } from '@/hooks/use-online';
import { askLocationPermission } from '@/lib/location/position';
import { t } from '@/lib/text';

import { LocationNotice } from './LocationNotice';

export function OnlineSwitch(): ReactElement {
  const connected = useOnline();
  const [denied, setDenied] = useState(false);
  const { data: profile } = useApiQuery('GET /partner/profile');
  const change = useApiAction('PATCH /partner/profile', { onError: toastError });
  const isOn = profile?.online ?? false;

  async function setOnline(online: boolean): Promise<void> {
    const allowed = !online || (await askLocationPermission().catch(() => false));
    setDenied(!allowed);
    if (allowed) change.mutate({ body: { online } });
  }

  return (
    <>
      <SwitchRow
        icon={isOn ? 'radio' : 'moon-outline'}
        label={t('partner.online')}
        detail={t(isOn ? 'partner.onlineHint' : 'partner.offlineHint')}
        value={isOn}
        disabled={!profile || !connected || change.isPending}
        onChange={(online) => void setOnline(online)}
      />
      {denied && !isOn && (
        <View className="pb-3">
          <LocationNotice reason={t('partner.location.toGoOnline')} />
        </View>
      )}
    </>
  );
}
