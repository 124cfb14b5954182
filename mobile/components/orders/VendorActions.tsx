import type { Order } from '@marketplace/contract';
import { nextStatuses } from '@marketplace/contract/order-flow';
import { type ReactElement, useState } from 'react';

import { Button, View } from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';

import { RejectSheet } from './RejectSheet';

const FORWARD_MOVES = ['accepted', 'preparing', 'ready'] as const;

export function VendorActions({ order }: { order: Order }): ReactElement {
  const online = useOnline();
  const [rejecting, setRejecting] = useState(false);
  const move = useApiAction('POST /orders/:id/status', { onError: toastError });
  const allowed = nextStatuses(order.status, 'vendor');
  const status = FORWARD_MOVES.find((forward) => allowed.includes(forward));
  return (
    <View className="flex-row gap-3">
      {allowed.includes('rejected') && (
        <Button
          variant="secondary"
          className="flex-1"
          label={t('orders.vendor.moves.rejected')}
          disabled={!online || move.isPending}
          onPress={() => setRejecting(true)}
        />
      )}
      {status && (
        <Button
          className="flex-[2]"
          label={t(`orders.vendor.moves.${status}`)}
          busy={move.isPending}
          disabled={!online}
          onPress={() => move.mutate({ params: { id: order.id }, body: { status } })}
        />
      )}
      {rejecting && <RejectSheet order={order} onClose={() => setRejecting(false)} />}
    </View>
  );
}
