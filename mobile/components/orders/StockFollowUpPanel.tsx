import type { StockFollowUp } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Button, ErrorNotice, Panel } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { LineSwitches } from './LineSwitches';

interface StockFollowUpPanelProps {
  orderId: string;
  followUp: StockFollowUp;
}

/** A failed delivery puts its goods back in stock. The vendor says whether they really are. */
export function StockFollowUpPanel({
  orderId,
  followUp: { kind, lines },
}: StockFollowUpPanelProps): ReactElement {
  const online = useOnline();
  const [productIds, setProductIds] = useState<string[]>([]);
  const settle = useApiAction('POST /orders/:id/stock-follow-up', {
    onSuccess: () => showToast({ message: t('orders.followUp.saved'), tone: 'success' }),
  });
  const isChanging = productIds.length > 0;
  return (
    <Panel
      variant="warm"
      title={t(`orders.followUp.${kind}.title`)}
      subtitle={t(`orders.followUp.${kind}.hint`)}
    >
      <LineSwitches
        lines={lines}
        labelOf={({ name, qty }) => t(`orders.followUp.${kind}.line`, { name, qty })}
        chosen={productIds}
        onChange={setProductIds}
      />
      <ErrorNotice error={settle.error} />
      <Button
        variant={isChanging ? 'primary' : 'secondary'}
        label={t(`orders.followUp.${kind}.${isChanging ? 'apply' : 'dismiss'}`)}
        busy={settle.isPending}
        disabled={!online}
        onPress={() => settle.mutate({ params: { id: orderId }, body: { productIds } })}
      />
    </Panel>
  );
}
