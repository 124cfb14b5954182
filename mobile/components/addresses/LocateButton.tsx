import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/kit';
import {
  canOpenSettings,
  currentPosition,
  openAppSettings,
  type Point,
} from '@/lib/location/position';
import { t } from '@/lib/text';

export function LocateButton({ onFound }: { onFound: (point: Point) => unknown }): ReactElement {
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: (result) => result.status === 'found' && onFound(result.position),
  });
  const status = locate.data?.status;
  const settings = { label: t('common.openSettings'), onPress: () => void openAppSettings() };
  return (
    <>
      <Button
        label={t('addresses.useLocation')}
        icon="locate"
        variant="soft"
        size="small"
        className="self-start"
        busy={locate.isPending}
        onPress={() => locate.mutate()}
      />
      {status === 'denied' && (
        <Notice
          message={t('addresses.locationDenied')}
          action={canOpenSettings ? settings : undefined}
        />
      )}
      {status === 'unavailable' && <Notice message={t('addresses.locationUnavailable')} />}
    </>
  );
}
