import type { ImportProgress } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import { useImportProgress } from '@/hooks/stock/use-import-progress';
import { t } from '@/lib/text';

import { Working } from './Working';

function RowsWritten({ done, total }: ImportProgress): ReactElement {
  const figures = t('imports.rowsWritten', { done, count: total });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('imports.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={figures}
      className="gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-brand" style={{ width: `${(done / total) * 100}%` }} />
      </View>
      <Text weight="semibold" color="ink" className="text-center">
        {figures}
      </Text>
    </View>
  );
}

export function Applying({ importId, count }: { importId: string; count: number }): ReactElement {
  const progress = useImportProgress(importId);
  return (
    <Working label={t('imports.applying', { count })} detail={t('imports.applyingDetail')}>
      <View className="min-h-12 w-full max-w-sm">{progress && <RowsWritten {...progress} />}</View>
    </Working>
  );
}
