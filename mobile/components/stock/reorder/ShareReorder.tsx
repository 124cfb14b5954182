import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, Card, Sheet, Text } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { useDates } from '@/hooks/use-dates';
import { request } from '@/lib/api';
import { sharesBy, shareText } from '@/lib/share-text';
import { fetchWholeReorderList, orderLineText } from '@/lib/stock/reorder';
import { t } from '@/lib/text';
import { showToast } from '@/stores/overlays';

async function writeMessage(dateOf: (instant: number) => string): Promise<string> {
  const [store, lines] = await Promise.all([request('GET /vendor/store'), fetchWholeReorderList()]);
  const heading = t('stock.reorder.heading', { store: store.storeName, date: dateOf(Date.now()) });
  return [heading, '', ...lines.map(orderLineText)].join('\n');
}

function share(message: string): void {
  shareText(message).then(
    () =>
      sharesBy === 'clipboard' &&
      showToast({ message: t('stock.reorder.copied'), tone: 'success' }),
    () => showToast({ message: t('stock.reorder.cannotShare'), tone: 'danger' }),
  );
}

/** Shows the whole list as the supplier will get it, before it is sent. */
export function ShareReorder(): ReactElement {
  const dates = useDates();
  const writing = useMutation({ mutationFn: () => writeMessage(dates.date), onError: toastError });
  const message = writing.data ?? '';
  return (
    <>
      <Button
        size="small"
        variant="outline"
        icon="share-outline"
        label={t('stock.reorder.share')}
        busy={writing.isPending}
        onPress={() => writing.mutate()}
      />
      <Sheet
        title={t('stock.reorder.shareTitle')}
        visible={writing.isSuccess}
        onClose={writing.reset}
        footer={<Button label={t(`stock.reorder.by.${sharesBy}`)} onPress={() => share(message)} />}
      >
        <Card variant="warm">
          <Text selectable>{message}</Text>
        </Card>
      </Sheet>
    </>
  );
}
