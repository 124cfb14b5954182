import type { ImportCounts } from '@marketplace/contract';
import { type ImportStatus, importStatuses } from '@marketplace/contract/import-rules';
import type { ReactElement } from 'react';

import { CountTile, type Tone, View } from '@/components/kit';
import { t } from '@/lib/text';

export const STATUS_TONES: Record<ImportStatus, Tone> = {
  new: 'success',
  changed: 'info',
  unchanged: 'neutral',
  skipped: 'danger',
};

interface StatusCountsProps {
  counts: ImportCounts;
  selected?: string;
  /** Makes the tiles a filter. */
  onSelect?: (status: ImportStatus) => void;
}

export function StatusCounts({ counts, selected, onSelect }: StatusCountsProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {importStatuses.map((status) => (
        <CountTile
          key={status}
          label={t(`imports.statuses.${status}`)}
          count={counts[status]}
          tone={STATUS_TONES[status]}
          selected={status === selected}
          onPress={onSelect && (() => onSelect(status))}
        />
      ))}
    </View>
  );
}
