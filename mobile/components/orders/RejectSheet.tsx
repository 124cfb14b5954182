import type { Order } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { SectionTitle, View } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { t } from '@/lib/text';

import { LineSwitches } from './LineSwitches';
import { ReasonSheet } from './ReasonSheet';

const USUAL_REASONS = ['stock', 'busy', 'closing'] as const;

export function RejectSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const [noneLeft, setNoneLeft] = useState<string[]>([]);
  const reject = useApiAction('POST /orders/:id/status', { onSuccess: onClose });
  return (
    <ReasonSheet
      title={t('orders.vendor.rejectTitle')}
      hint={t('orders.vendor.rejectHint')}
      suggestions={USUAL_REASONS.map((reason) => t(`orders.vendor.rejectReasons.${reason}`))}
      confirmLabel={t('orders.vendor.reject')}
      action={reject}
      onConfirm={(reason) =>
        reject.mutate({ params: { id: order.id }, body: { status: 'rejected', reason, noneLeft } })
      }
      onClose={onClose}
    >
      <View>
        <SectionTitle
          title={t('orders.vendor.noneLeft')}
          subtitle={t('orders.vendor.noneLeftHint')}
        />
        <LineSwitches
          lines={order.items}
          labelOf={({ name }) => t('orders.vendor.noneLeftOf', { name })}
          chosen={noneLeft}
          onChange={setNoneLeft}
        />
      </View>
    </ReasonSheet>
  );
}
