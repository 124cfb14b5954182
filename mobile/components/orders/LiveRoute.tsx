import type { OrderDetail } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Text } from '@/components/kit';
import { RouteMap } from '@/components/map';
import { useOrderRoom } from '@/hooks/use-order-room';
import { newestPosition } from '@/lib/order-progress';
import { t } from '@/lib/text';

export function LiveRoute({ order }: { order: OrderDetail }): ReactElement {
  const heard = useOrderRoom(order.id);
  const partner = newestPosition(order.delivery, heard);
  return (
    <>
      <RouteMap pickup={order.pickupAddress} drop={order.address} partner={partner} />
      {!partner && <Text variant="caption">{t('orders.noPosition')}</Text>}
    </>
  );
}
