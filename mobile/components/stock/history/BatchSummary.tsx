import type { StockBatch } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { AmountRow, Button, Card, ErrorNotice, StatePill, Text } from '@/components/kit';
import { useApiAction } from '@/hooks/use-api-action';
import { changeText } from '@/lib/stock/figures';
import { figureText, t } from '@/lib/text';
import { confirm, showToast } from '@/stores/overlays';

export function BatchSummary({ batch }: { batch: StockBatch }): ReactElement {
  const undo = useApiAction('POST /stock-batches/:id/undo', {
    onSuccess: () => showToast({ message: t('stock.batch.undone'), tone: 'success' }),
  });
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('stock.batch.question'),
      message: t('stock.batch.consequence', { count: batch.lineCount }),
      confirmLabel: t('common.undo'),
    });
    if (sure) undo.mutate({ params: { id: batch.id }, body: {} });
  };
  const undone = batch.undone || undo.isSuccess;
  return (
    <Card variant="warm" className="mb-1 gap-2 p-4">
      {undone && <StatePill tone="warning" label={t('stock.undone')} />}
      {batch.note ? <Text variant="large">{batch.note}</Text> : null}
      <AmountRow label={t('stock.batch.products')} value={figureText(batch.lineCount)} />
      <AmountRow label={t('stock.batch.change')} value={changeText(batch.onHandDelta)} />
      {!undone && batch.kind !== 'undo' && (
        <>
          <ErrorNotice error={undo.error} />
          <Button
            variant="outline"
            icon="arrow-undo-outline"
            label={t('stock.batch.undo')}
            busy={undo.isPending}
            onPress={() => void ask()}
          />
        </>
      )}
    </Card>
  );
}
