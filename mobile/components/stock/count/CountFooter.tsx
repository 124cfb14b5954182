import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Text, View } from '@/components/kit';
import { useOnline } from '@/hooks/use-online';
import { t } from '@/lib/text';
import { findMistake, useCountDraft } from '@/stores/count-draft';
import { showToast } from '@/stores/overlays';

interface CountFooterProps {
  total: number;
  /** Brings a product into view by its name. */
  onFind: (name: string) => void;
}

export function CountFooter({ total, onFind }: CountFooterProps): ReactElement {
  const counted = useCountDraft((draft) => Object.keys(draft.counts).length);
  const online = useOnline();
  const review = (): void => {
    const [, name] = findMistake() ?? [];
    if (name === undefined) return router.navigate('/sell/stock/review');
    onFind(name);
    showToast({ message: t('stock.count.fix', { name }), tone: 'danger' });
  };
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1">
        <Text variant="label">{t('stock.count.progress', { counted, total })}</Text>
        <View className="h-1.5 overflow-hidden rounded-full bg-line">
          <View className="h-full bg-progress" style={{ width: `${(100 * counted) / total}%` }} />
        </View>
        {!online && (
          <Text role="status" variant="caption">
            {t('stock.count.offline')}
          </Text>
        )}
      </View>
      <Button
        label={t('stock.count.review')}
        className="min-w-28"
        disabled={counted === 0 || !online}
        onPress={review}
      />
    </View>
  );
}
