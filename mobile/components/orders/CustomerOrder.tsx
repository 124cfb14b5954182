import type { OrderDetail } from '@marketplace/contract';
import { onTheRoadStatuses } from '@marketplace/contract/order-flow';
import type { ReactElement } from 'react';

import { Notice, OfflineNotice, SectionBand, SettingRow, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { addressLines } from '@/lib/address-text';
import { stageOf } from '@/lib/order-progress';
import { t } from '@/lib/text';

import { HandoverCode } from './HandoverCode';
import { LiveRoute } from './LiveRoute';
import { OrderAmounts } from './OrderAmounts';
import { OrderHeading } from './OrderHeading';
import { OrderItems } from './OrderItems';
import { OrderTimeline } from './OrderTimeline';
import { PaymentPanel } from './PaymentPanel';

function DeliveryDetails({ order }: { order: OrderDetail }): ReactElement {
  const { address, notes, delivery } = order;
  return (
    <>
      <SectionBand title={t('orders.deliverTo')} />
      <View className="px-4 py-2">
        <SettingRow
          icon="location-outline"
          label={addressLines(address)}
          detail={notes ? t('orders.notes', { notes }) : address.label}
        />
        {delivery?.partnerName ? (
          <SettingRow
            icon="bicycle-outline"
            label={delivery.partnerName}
            detail={t('orders.partner')}
          />
        ) : null}
      </View>
    </>
  );
}

export function CustomerOrder({ order }: { order: OrderDetail }): ReactElement {
  const money = useMoney();
  return (
    <>
      <OrderHeading order={order} title={t(`orders.news.${stageOf(order)}`)}>
        <OfflineNotice />
        {order.payBy ? <PaymentPanel order={order} payBy={order.payBy} /> : null}
        {order.payStatus === 'refunded' && (
          <Notice message={t('orders.payment.refund', { amount: money.format(order.total) })} />
        )}
        {order.status === 'out_for_delivery' && <HandoverCode code={order.handoverCode} />}
        {onTheRoadStatuses.includes(order.status) && <LiveRoute order={order} />}
      </OrderHeading>
      <OrderTimeline order={order} />
      <OrderItems order={order} />
      <OrderAmounts order={order} />
      <DeliveryDetails order={order} />
    </>
  );
}
