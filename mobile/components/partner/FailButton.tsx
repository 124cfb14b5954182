import type { Delivery } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/kit';
import { ReasonSheet } from '@/components/orders/ReasonSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

const USUAL_REASONS = ['absent', 'address', 'store'] as const;

export function FailButton({ job }: { job: Delivery }): ReactElement {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const message =
    job.status === 'picked_up'
      ? t('partner.active.takeBack', { store: job.store.name })
      : t('partner.active.failed');
  const fail = useApiAction('POST /deliveries/:id/status', {
    onSuccess: () => {
      setAsking(false);
      showToast({ message });
    },
  });
  return (
    <>
      <Button
        variant="link"
        label={t('partner.active.fail')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          title={t('partner.active.fail')}
          hint={t('partner.active.failHint')}
          suggestions={USUAL_REASONS.map((reason) => t(`partner.active.failReasons.${reason}`))}
          confirmLabel={t('partner.active.failConfirm')}
          action={fail}
          onConfirm={(reason) =>
            fail.mutate({ params: { id: job.id }, body: { status: 'failed', reason } })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
