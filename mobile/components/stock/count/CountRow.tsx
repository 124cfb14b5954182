import type { ReactElement } from 'react';

import { FieldError, Icon, View } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { codeOf } from '@/lib/stock/codes';
import type { SheetProduct } from '@/lib/stock/count-sheet';
import { problemWith, typedFigure } from '@/lib/stock/typed-values';
import { t } from '@/lib/text';
import { setCount, useCountDraft } from '@/stores/count-draft';

import { NameAndCode } from '../NameAndCode';
import { QuantityInput } from '../QuantityInput';

/** The expected figure is not shown, so that it cannot sway the one who counts. */
export function CountRow({ product }: { product: SheetProduct }): ReactElement {
  const [id, name, sku, barcode] = product;
  const figure = useCountDraft((draft) => draft.counts[id]);
  const dates = useDates();
  const problem = figure && problemWith(typedFigure, figure.typed);
  const done = figure && !problem;
  return (
    <View className="min-h-16 justify-center py-1.5">
      <View className="-mr-2 flex-row items-center gap-2">
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          color={done ? 'success' : 'outline'}
        />
        <NameAndCode
          name={name}
          details={[codeOf({ sku, barcode }), figure && dates.time(figure.at)]}
        />
        <QuantityInput
          label={t('stock.count.countOf', { name })}
          value={figure?.typed ?? ''}
          invalid={problem !== undefined}
          onChange={(typed) => setCount(id, typed)}
        />
      </View>
      <View className="items-end">
        <FieldError message={problem} />
      </View>
    </View>
  );
}
