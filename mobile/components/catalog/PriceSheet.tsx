import type { ReactElement } from 'react';
import { type Resolver, type ResolverResult, useForm } from 'react-hook-form';

import { Button, Sheet, View } from '@/components/kit';
import { FormField } from '@/components/kit/forms';
import { type Money, useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

export interface PriceRange {
  minPrice?: number;
  maxPrice?: number;
}

type Typed = Record<keyof PriceRange, string>;

const ENDS = [
  { name: 'minPrice', label: t('catalog.filters.lowest') },
  { name: 'maxPrice', label: t('catalog.filters.highest') },
] as const;

const MAX_TYPED_LENGTH = 12;

/** Either end may be left blank. */
function rangeResolver(money: Money): Resolver<Typed, unknown, PriceRange> {
  return (typed): ResolverResult<Typed, PriceRange> => {
    const range: PriceRange = {};
    for (const { name } of ENDS) {
      const amount = typed[name].trim() === '' ? undefined : money.parse(typed[name]);
      if (amount === null) {
        const message = t('catalog.filters.notAnAmount', { example: money.toText(1500) });
        return { values: {}, errors: { [name]: { type: 'validate', message } } };
      }
      range[name] = amount;
    }
    if ((range.minPrice ?? 0) <= (range.maxPrice ?? Infinity)) return { values: range, errors: {} };
    const message = t('catalog.filters.reversed');
    return { values: {}, errors: { maxPrice: { type: 'validate', message } } };
  };
}

interface PriceSheetProps {
  range: PriceRange;
  onApply: (range: PriceRange) => void;
  onClose: () => void;
}

export function PriceSheet({ range, onApply, onClose }: PriceSheetProps): ReactElement {
  const money = useMoney();
  const textOf = (end: number | undefined): string => (end === undefined ? '' : money.toText(end));
  const { control, handleSubmit } = useForm({
    resolver: rangeResolver(money),
    defaultValues: { minPrice: textOf(range.minPrice), maxPrice: textOf(range.maxPrice) },
  });
  const apply = (): void => void handleSubmit((parsed) => onApply(parsed))();

  return (
    <Sheet visible title={t('catalog.price')} onClose={onClose}>
      <View className="flex-row gap-3">
        {ENDS.map((end) => (
          <FormField
            key={end.name}
            {...end}
            control={control}
            inputMode="decimal"
            maxLength={MAX_TYPED_LENGTH}
            placeholder={money.currency}
            onSubmitEditing={apply}
            className="flex-1"
          />
        ))}
      </View>
      <Button label={t('catalog.filters.apply')} onPress={apply} />
      <Button
        variant="secondary"
        label={t('catalog.filters.anyPrice')}
        onPress={() => onApply({ minPrice: undefined, maxPrice: undefined })}
      />
    </Sheet>
  );
}
