import type { Delivery } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Button } from '@/components/kit';
import { RouteMap } from '@/components/map';
import { shareOwnPosition } from '@/hooks/partner/use-location-sharing';
import { askLocationPermission } from '@/lib/location/position';
import { newestPosition } from '@/lib/order-progress';
import { t } from '@/lib/text';
import { useOwnPosition } from '@/stores/own-position';

import { CollectNotice } from './CollectNotice';
import { FailButton } from './FailButton';
import { LocationNotice } from './LocationNotice';
import { StopCard } from './StopCard';

function SharingBlocked({ orderId }: { orderId: string }): ReactElement {
  const allow = (): void => {
    const retry = (): Promise<void> => shareOwnPosition(orderId);
    void askLocationPermission().then(retry, retry);
  };
  return (
    <LocationNotice reason={t('partner.location.toShare')}>
      <Button
        size="small"
        variant="secondary"
        label={t('partner.location.allow')}
        onPress={allow}
      />
    </LocationNotice>
  );
}

export function ActiveJob({ job }: { job: Delivery }): ReactElement {
  const { position, blocked } = useOwnPosition();
  const { store, customer } = job;
  const hasGoods = job.status === 'picked_up';
  const pickup = <StopCard title={t('partner.active.pickup')} contact={store} isNext={!hasGoods} />;
  const drop = customer && (
    <StopCard title={t('partner.active.drop')} contact={customer} isNext={hasGoods} />
  );
  return (
    <>
      {blocked && <SharingBlocked orderId={job.id} />}
      {hasGoods ? drop : pickup}
      <CollectNotice job={job} />
      <RouteMap
        showAddresses={false}
        pickup={store.address}
        drop={customer?.address}
        partner={newestPosition(job, position)}
      />
      {hasGoods ? pickup : drop}
      <FailButton job={job} />
    </>
  );
}
