import { limits } from '@marketplace/contract/limits';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { FieldError, FilterChips, QueryView, Text, View } from '@/components/kit';
import { useApiQuery } from '@/hooks/use-api-query';
import { t } from '@/lib/text';

/** A store's category is kept by name. */
export function CategoryField<Values extends FieldValues, Output>(binding: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactElement {
  const { field, fieldState } = useController(binding);
  const categories = useApiQuery('GET /categories', { query: { limit: limits.maxPageSize } });
  const label = t('account.store.category');
  return (
    <View className="gap-1">
      <Text variant="label" color="ink-body">
        {label}
      </Text>
      <QueryView query={categories}>
        {({ items }) => (
          <FilterChips
            wrap
            label={label}
            options={items.map(({ name }) => ({ value: name, label: name }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </QueryView>
      <FieldError message={fieldState.error && t('account.store.chooseCategory')} />
    </View>
  );
}
