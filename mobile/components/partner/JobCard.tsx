import type { Delivery } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Button, Card, SettingRow, StatePill, Text, View } from '@/components/kit';
import { orderSummary } from '@/components/orders/order-text';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';
import { confirm } from '@/stores/overlays';

interface JobCardProps {
  job: Delivery;
  canAccept: boolean;
  onAccepted: () => Promise<void>;
}

export function JobCard({ job, canAccept, onAccepted }: JobCardProps): ReactElement {
  const money = useMoney();
  const online = useOnline();
  const params = { id: job.id };
  const accept = useApiAction('POST /deliveries/:id/status', {
    onSuccess: onAccepted,
    onError: toastError,
  });
  const decline = useApiAction('POST /deliveries/:id/status', { onError: toastError });

  async function askToDecline(): Promise<void> {
    const sure = await confirm({
      title: t('partner.jobs.declineTitle'),
      message: t('partner.jobs.declineMessage'),
      confirmLabel: t('partner.jobs.declineConfirm'),
      cancelLabel: t('partner.jobs.keep'),
      destructive: true,
    });
    if (sure) decline.mutate({ params, body: { status: 'declined' } });
  }

  return (
    <Card variant="seller" className="gap-1 p-4">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-1">
          <Text variant="label">{orderSummary(job.orderNumber, job.itemCount)}</Text>
          <StatePill
            label={t(`orders.status.${job.orderStatus}`)}
            tone={job.orderStatus === 'ready' ? 'success' : 'info'}
          />
        </View>
        <View accessible className="items-end">
          <Text variant="headline" color="success">
            {money.format(job.fee)}
          </Text>
          <Text variant="caption">{t('partner.jobs.fee')}</Text>
        </View>
      </View>
      <SettingRow
        icon="storefront-outline"
        label={job.store.name}
        detail={addressLines(job.store.address)}
      />
      <SettingRow
        icon="location-outline"
        label={t('partner.jobs.drop', { city: job.dropCity })}
        detail={t('partner.jobs.distance', { km: job.distanceKm })}
      />
      <View className="mt-1 flex-row gap-3">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('partner.jobs.decline')}
          busy={decline.isPending}
          disabled={!online || accept.isPending}
          onPress={() => void askToDecline()}
        />
        <Button
          className="flex-[2]"
          label={t('partner.jobs.accept')}
          busy={accept.isPending}
          disabled={!online || !canAccept || decline.isPending}
          onPress={() => accept.mutate({ params, body: { status: 'accepted' } })}
        />
      </View>
    </Card>
  );
}
