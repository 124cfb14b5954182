import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CartButton } from '@/components/cart/CartButton';
import { CategoryChips } from '@/components/catalog/CategoryChips';
import { ProductList } from '@/components/catalog/ProductList';
import { GradientHeader, Screen } from '@/components/kit';
import { useCategories } from '@/hooks/catalog/use-categories';
import { t } from '@/lib/text';

export default function CategoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = useCategories().find((category) => category.id === id)?.name;
  return (
    <Screen
      background="ground"
      header={
        <GradientHeader
          title={title ?? t('catalog.category')}
          back="/shop"
          action={<CartButton color="surface" />}
        >
          <CategoryChips currentId={id} onChoose={(chosen) => router.setParams({ id: chosen })} />
        </GradientHeader>
      }
    >
      <ProductList key={id} filter={{ categoryId: id }} />
    </Screen>
  );
}
