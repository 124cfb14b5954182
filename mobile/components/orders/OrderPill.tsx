import type { Order } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { StatePill, type Tone } from '@/components/kit';
import { type OrderStage, stageOf } from '@/lib/order-progress';
import { t } from '@/lib/text';

const STAGE_TONES: Record<OrderStage, Tone> = {
  unpaid: 'warning',
  placed: 'waiting',
  accepted: 'info',
  preparing: 'info',
  ready: 'info',
  picked_up: 'warning',
  out_for_delivery: 'warning',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'danger',
  failed: 'danger',
};

export function OrderPill({ order }: { order: Order }): ReactElement {
  const stage = stageOf(order);
  return <StatePill label={t(`orders.status.${stage}`)} tone={STAGE_TONES[stage]} />;
}
