import type { ReactElement } from 'react';

import { Notice } from '@/components/kit';
import { canOpenSettings, openAppSettings } from '@/lib/location/position';
import { t } from '@/lib/text';

export function LocationNotice({
  reason,
  children,
}: {
  reason: string;
  children?: ReactElement;
}): ReactElement {
  const settings = { label: t('common.openSettings'), onPress: () => void openAppSettings() };
  return (
    <Notice
      tone="warning"
      icon="location"
      title={t('partner.location.title')}
      message={canOpenSettings ? reason : `${reason} ${t('partner.location.inBrowser')}`}
      action={canOpenSettings ? settings : undefined}
    >
      {children}
    </Notice>
  );
}
