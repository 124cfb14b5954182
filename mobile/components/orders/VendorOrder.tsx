import type { OrderDetail } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { OfflineNotice, SettingRow } from '@/components/kit';
import { hasEnded } from '@/lib/order-progress';
import { t } from '@/lib/text';

import { OrderAmounts } from './OrderAmounts';
import { OrderHeading } from './OrderHeading';
import { OrderItems } from './OrderItems';
import { OrderTimeline } from './OrderTimeline';
import { StockFollowUpPanel } from './StockFollowUpPanel';

function PartnerLine({ order }: { order: OrderDetail }): ReactElement | null {
  const name = order.delivery?.partnerName;
  if (!name && (order.status === 'placed' || hasEnded(order))) return null;
  const waiting = order.delivery?.status === 'assigned' ? 'partnerAsked' : 'partnerWanted';
  return (
    <SettingRow
      icon="bicycle-outline"
      label={name || t(`orders.vendor.${waiting}`)}
      detail={t('orders.partner')}
    />
  );
}

export function VendorOrder({ order }: { order: OrderDetail }): ReactElement {
  const { id, customerName, address, stockFollowUp } = order;
  return (
    <>
      <OrderHeading order={order} title={[customerName, address.city].filter(Boolean).join(', ')}>
        <OfflineNotice />
        {stockFollowUp && <StockFollowUpPanel orderId={id} followUp={stockFollowUp} />}
        <PartnerLine order={order} />
      </OrderHeading>
      <OrderItems order={order} />
      <OrderAmounts order={order} />
      <OrderTimeline order={order} />
    </>
  );
}
