import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';

import { EmptyState, Field } from '@/components/kit';
import { t } from '@/lib/text';
import { setDeliveryReference, useDeliveryDraft } from '@/stores/delivery-draft';

import { DraftList } from '../DraftList';
import { DeliveryLineCard } from './DeliveryLineCard';

export function DeliveryLines(): ReactElement {
  const { lines, reference, retryKey } = useDeliveryDraft();
  const frozen = retryKey !== null;
  return (
    <DraftList
      items={lines}
      keyOf={(line) => line.productId}
      renderItem={(item) => <DeliveryLineCard line={item} frozen={frozen} />}
      header={
        <Field
          label={t('stock.receive.reference')}
          placeholder={t('stock.receive.referenceHint')}
          maxLength={limits.note}
          value={reference}
          readOnly={frozen}
          onChangeText={setDeliveryReference}
        />
      }
      empty={
        <EmptyState
          icon="download-outline"
          title={t('stock.receive.emptyTitle')}
          message={t('stock.receive.emptyHint')}
        />
      }
    />
  );
}
