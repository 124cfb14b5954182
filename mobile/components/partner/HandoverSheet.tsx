import type { Delivery } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, CodeEntry, OfflineNotice, Sheet, Text } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import type { ApiError } from '@/lib/api';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

import { CollectNotice } from './CollectNotice';

function explain({ code, details, message }: ApiError): string {
  return code === 'wrong_code'
    ? t('partner.handover.wrong', { count: details.attemptsLeft ?? 0 })
    : message;
}

/** It waits for a tap rather than the last digit, since a slip costs one of only five tries. */
export function HandoverSheet({
  job,
  onClose,
}: {
  job: Delivery;
  onClose: () => void;
}): ReactElement {
  const money = useMoney();
  const online = useOnline();
  const [code, setCode] = useState('');
  const deliver = useApiAction('POST /deliveries/:id/status', {
    onSuccess: () => {
      onClose();
      showToast({
        message: t('partner.active.finished', { fee: money.format(job.fee) }),
        tone: 'success',
      });
      router.navigate('/deliver');
    },
    onError: (error) => {
      if (error.code === 'wrong_code') setCode('');
      if (error.code === 'locked') onClose();
    },
  });
  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={t('partner.handover.confirm')}
        busy={deliver.isPending}
        disabled={!online || code.length < limits.handoverCodeLength}
        onPress={() =>
          deliver.mutate({ params: { id: job.id }, body: { status: 'delivered', code } })
        }
      />
    </>
  );
  return (
    <Sheet visible title={t('partner.handover.title')} footer={footer} onClose={onClose}>
      <Text>{t('partner.handover.hint')}</Text>
      <CodeEntry
        label={t('partner.handover.code')}
        length={limits.handoverCodeLength}
        value={code}
        onChange={setCode}
        error={deliver.error ? explain(deliver.error) : undefined}
        disabled={!online}
      />
      <CollectNotice job={job} />
    </Sheet>
  );
}
