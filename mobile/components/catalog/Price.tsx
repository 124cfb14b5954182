import type { Product } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Text, View } from '@/components/kit';
import { useMoney } from '@/hooks/use-money';
import { t } from '@/lib/text';

/** The compare-at price counts only while it is above the price. */
const formerPrice = ({ price, compareAt }: Product): number | null =>
  compareAt !== null && compareAt > price ? compareAt : null;

export function Price({ product, large }: { product: Product; large?: boolean }): ReactElement {
  const { format } = useMoney();
  const former = formerPrice(product);
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
      <Text variant={large ? 'title' : 'section'} weight="bold" color="brand">
        {format(product.price)}
      </Text>
      {former !== null && (
        <Text
          variant={large ? 'large' : 'caption'}
          color="ink-soft"
          aria-label={t('catalog.was', { price: format(former) })}
          className="line-through"
        >
          {format(former)}
        </Text>
      )}
    </View>
  );
}

export function DiscountBadge({ product }: { product: Product }): ReactElement | null {
  const former = formerPrice(product);
  // Rounded down, so that a saving is never overstated.
  const percent = former === null ? 0 : Math.floor(((former - product.price) * 100) / former);
  if (percent === 0) return null;
  return (
    <View className="rounded-full bg-brand px-2.5 py-1">
      <Text variant="caption" weight="semibold" color="surface">
        {t('catalog.discount', { percent })}
      </Text>
    </View>
  );
}
