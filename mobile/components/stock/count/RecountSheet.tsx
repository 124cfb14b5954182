import type { CountedLine } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Button, FieldError, Sheet, Text } from '@/components/kit';
import { problemWith, typedFigure } from '@/lib/stock/typed-values';
import { t } from '@/lib/text';
import { setCount } from '@/stores/count-draft';

import { QuantityInput } from '../QuantityInput';

interface RecountSheetProps {
  line: CountedLine;
  onClose: () => void;
}

export function RecountSheet({ line, onClose }: RecountSheetProps): ReactElement {
  const [typed, setTyped] = useState(String(line.counted));
  const problem = problemWith(typedFigure, typed);
  const save = (): void => {
    if (problem) return;
    setCount(line.productId, typed);
    onClose();
  };
  return (
    <Sheet
      visible
      title={t('stock.review.recountOf', { name: line.name })}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={problem !== undefined} onPress={save} />}
    >
      <Text>{t('stock.review.recountHint')}</Text>
      <QuantityInput
        large
        label={t('stock.review.onShelf')}
        value={typed}
        invalid={problem !== undefined}
        onChange={setTyped}
        onSubmit={save}
      />
      <FieldError message={problem} />
    </Sheet>
  );
}
