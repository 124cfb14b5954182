import type { Order } from '@marketplace/contract';
import { nextStatuses } from '@marketplace/contract/order-flow';
import type { ReactElement } from 'react';

import { Button } from '@/components/kit';
import { useOrderAgain } from '@/hooks/cart/use-order-again';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';

export function CancelOrderButton({ order }: { order: Order }): ReactElement | null {
  const online = useOnline();
  const cancel = useApiAction('POST /orders/:id/status', { onError: toastError });
  if (!nextStatuses(order.status, 'customer').includes('cancelled')) return null;

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('orders.cancel.title'),
      message: t('orders.cancel.message'),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (sure) cancel.mutate({ params: { id: order.id }, body: { status: 'cancelled' } });
  }

  return (
    <Button
      size="small"
      variant="soft"
      label={t('orders.cancel.action')}
      busy={cancel.isPending}
      disabled={!online}
      onPress={() => void ask()}
    />
  );
}

export function OrderAgainButton({ order }: { order: Order }): ReactElement {
  const online = useOnline();
  const { orderAgain, isPending } = useOrderAgain();
  return (
    <Button
      icon="repeat"
      label={t('orders.again')}
      busy={isPending}
      disabled={!online}
      onPress={() => orderAgain(order)}
    />
  );
}
