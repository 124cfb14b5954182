import { type MoveKind, moveKinds } from '@marketplace/contract/stock-rules';
import { type ReactElement, useState } from 'react';

import { Chip, OptionSheet } from '@/components/kit';
import { t } from '@/lib/text';

interface KindFilterProps {
  kind: MoveKind | undefined;
  onChange: (kind: MoveKind | undefined) => void;
}

const labelOf = (kind: MoveKind | 'all'): string =>
  t(kind === 'all' ? 'stock.history.everything' : `stock.kinds.${kind}`);

export function KindFilter({ kind, onChange }: KindFilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={labelOf(kind ?? 'all')}
        selected={kind !== undefined}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        label={t('stock.history.filter')}
        options={(['all', ...moveKinds] as const).map((value) => ({
          value,
          label: labelOf(value),
        }))}
        value={kind ?? 'all'}
        onChange={(value) => onChange(value === 'all' ? undefined : value)}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
