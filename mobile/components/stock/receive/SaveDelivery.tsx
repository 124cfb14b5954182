import { type ReactElement, useState } from 'react';

import {
  AmountRow,
  Button,
  ErrorNotice,
  FieldError,
  goBack,
  Notice,
  OfflineNotice,
} from '@/components/kit';
import { useUndoBatch } from '@/hooks/stock/use-undo-batch';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { isFinalRefusal } from '@/lib/retries';
import { readDelivery, unitsIn } from '@/lib/stock/delivery';
import { t } from '@/lib/text';
import {
  clearDelivery,
  freezeDelivery,
  reopenDelivery,
  useDeliveryDraft,
} from '@/stores/delivery-draft';

export function SaveDelivery(): ReactElement {
  const draft = useDeliveryDraft();
  const { currency } = useMoney();
  const online = useOnline();
  const { offerUndo } = useUndoBatch();
  const [triedToSave, setTriedToSave] = useState(false);
  const [lapsed, setLapsed] = useState(false);
  const units = t('stock.receive.units', { count: unitsIn(draft.lines) });
  const read = readDelivery(draft, currency);

  const action = useApiAction('POST /stock-moves', {
    onSuccess: ({ batchId }) => {
      offerUndo(t('stock.receive.saved', { units }), batchId);
      clearDelivery();
    },
    onError: (error) => isFinalRefusal(error) && reopenDelivery(),
  });
  const save = (): void => {
    setTriedToSave(true);
    if (!('body' in read)) return;
    const retryKey = freezeDelivery();
    if (!retryKey) return setLapsed(true);
    // Given here, it runs only if this screen is still open.
    action.mutate({ body: read.body, retryKey }, { onSuccess: () => goBack('/sell/stock') });
  };
  const unsure = draft.retryKey !== null && !action.isPending;

  return (
    <>
      {unsure ? (
        <Notice
          tone="warning"
          title={t('stock.receive.unsureTitle')}
          message={t('stock.receive.unsure')}
        />
      ) : (
        <ErrorNotice error={action.error} />
      )}
      {lapsed && !unsure && (
        <Notice
          tone="warning"
          title={t('stock.receive.unsureTitle')}
          message={t('stock.tooOldToResend')}
        />
      )}
      <OfflineNotice message={unsure ? undefined : t('stock.receive.offline')} />
      {triedToSave && 'mistakeIn' in read && (
        <FieldError message={t('stock.receive.fix', { name: read.mistakeIn.name })} />
      )}
      <AmountRow label={t('products.count', { count: draft.lines.length })} value={units} />
      <Button
        label={t('stock.receive.save')}
        busy={action.isPending}
        disabled={!online || draft.lines.length === 0}
        onPress={save}
      />
    </>
  );
}
