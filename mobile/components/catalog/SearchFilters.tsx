import type { Store } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { Button, Chip, OptionSheet, Sheet, SideScroll } from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';
import { type Money, useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

import { type PriceRange, PriceSheet } from './PriceSheet';
import { StoreFinder } from './StoreFinder';

export interface Filters extends PriceRange {
  categoryId?: string;
  store?: Store;
}

const KINDS = ['category', 'store', 'price'] as const;

export const hasFilters = (filters: Filters): boolean =>
  Object.values(filters).some((value) => value !== undefined);

function rangeText({ minPrice, maxPrice }: PriceRange, { format }: Money): string | undefined {
  const [min, max] = [minPrice, maxPrice].map((end) => (end === undefined ? end : format(end)));
  if (min && max) return t('catalog.filters.between', { min, max });
  if (min) return t('catalog.filters.from', { min });
  return max && t('catalog.filters.upTo', { max });
}

interface SearchFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactElement {
  const money = useMoney();
  const categories = useCategories();
  const [open, setOpen] = useState<(typeof KINDS)[number] | null>(null);
  const close = (): void => setOpen(null);
  const apply = (changes: Filters): void => {
    onChange({ ...filters, ...changes });
    close();
  };
  const chosen = {
    category: categories.find(({ id }) => id === filters.categoryId)?.name,
    store: filters.store?.storeName,
    price: rangeText(filters, money),
  };

  return (
    <>
      <SideScroll>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            onDark
            icon="chevron-down"
            label={chosen[kind] ?? t(`catalog.${kind}`)}
            selected={chosen[kind] !== undefined}
            onPress={() => setOpen(kind)}
          />
        ))}
        {hasFilters(filters) && (
          <Chip onDark icon="close" label={t('common.clear')} onPress={() => onChange({})} />
        )}
      </SideScroll>
      <OptionSheet
        label={t('catalog.category')}
        options={[
          { value: '', label: t('catalog.filters.allCategories') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.categoryId ?? ''}
        onChange={(id) => apply({ categoryId: id || undefined })}
        visible={open === 'category'}
        onClose={close}
      />
      <Sheet
        title={t('catalog.store')}
        visible={open === 'store'}
        onClose={close}
        scroll={false}
        footer={
          <Button
            variant="secondary"
            label={t('catalog.filters.allStores')}
            onPress={() => apply({ store: undefined })}
          />
        }
      >
        <StoreFinder onChoose={(store) => apply({ store })} />
      </Sheet>
      {open === 'price' && <PriceSheet range={filters} onApply={apply} onClose={close} />}
    </>
  );
}
