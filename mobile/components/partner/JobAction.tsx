import type { Delivery } from '@marketplace/contract';
import { deliveryTransitions, nextStatuses } from '@marketplace/contract/order-flow';
import { type ReactElement, useState } from 'react';

import { Button, Notice, OfflineNotice, Text } from '@/components/kit';
import { toastError, useApiAction } from '@/hooks/use-api-action';
import { useSecondsLeft } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { countdownText } from '@/lib/dates';
import { t } from '@/lib/text';

import { HandoverSheet } from './HandoverSheet';

function PickUp({ job }: { job: Delivery }): ReactElement {
  const online = useOnline();
  const pickUp = useApiAction('POST /deliveries/:id/status', { onError: toastError });
  const isReady = nextStatuses(job.orderStatus, 'partner').includes('picked_up');
  return (
    <>
      {!isReady && <Notice icon="time" message={t('partner.active.notReady')} />}
      <Button
        icon="bag-check-outline"
        label={t('partner.active.pickedUp')}
        // It stays busy until the job on screen catches up, and this button gives way to the next.
        busy={pickUp.isPending || pickUp.isSuccess}
        disabled={!online || !isReady}
        onPress={() => pickUp.mutate({ params: { id: job.id }, body: { status: 'picked_up' } })}
      />
    </>
  );
}

function HandOver({ job }: { job: Delivery }): ReactElement {
  const online = useOnline();
  const [entering, setEntering] = useState(false);
  const lockSeconds = useSecondsLeft(job.lockedUntil);
  const isLocked = lockSeconds > 0;
  return (
    <>
      {isLocked && <Notice tone="danger" icon="lock-closed" title={t('partner.handover.locked')} />}
      {/* Outside the notice, or a screen reader would announce every second. */}
      {isLocked && (
        <Text className="text-center">
          {t('partner.handover.lockedHint', { time: countdownText(lockSeconds) })}
        </Text>
      )}
      <Button
        icon="checkmark-done"
        label={t('partner.active.delivered')}
        disabled={!online || isLocked}
        onPress={() => setEntering(true)}
      />
      {entering && <HandoverSheet job={job} onClose={() => setEntering(false)} />}
    </>
  );
}

/** The next step of the active job. */
export function JobAction({ job }: { job: Delivery }): ReactElement {
  const next = deliveryTransitions[job.status];
  return (
    <>
      <OfflineNotice />
      {next.includes('picked_up') && <PickUp key={job.id} job={job} />}
      {next.includes('delivered') && <HandOver key={job.id} job={job} />}
    </>
  );
}
