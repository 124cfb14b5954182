import type { VendorProduct } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { IconButton, Tappable, Text, View } from '@/components/kit';
import { useLiveProduct } from '@/hooks/stock/use-live-product';
import { tick } from '@/lib/haptics';
import { codeOf } from '@/lib/stock/codes';
import { figureText, t } from '@/lib/text';
import { hideToast } from '@/stores/overlays';
import { tapStock } from '@/stores/quick-move-sender';

import { LevelPill } from './LevelPill';
import { ProductThumb } from './ProductThumb';

interface StockRowProps {
  product: VendorProduct;
  onOpen: (product: VendorProduct) => void;
}

export function StockRow({ product: saved, onOpen }: StockRowProps): ReactElement {
  const product = useLiveProduct(saved);
  const { name, stock, onHand, committed } = product;
  const code = codeOf(product);
  const tap = (step: 1 | -1): void => {
    tick();
    // An earlier change's Undo must not be taken for this one's.
    hideToast();
    tapStock(saved, step);
  };
  return (
    <View className="-mr-2 flex-row items-center border-b border-field">
      <Tappable
        aria-label={t('stock.spokenRow', { name, stock, onHand, committed })}
        onPress={() => onOpen(saved)}
        className="min-h-[76px] flex-1 flex-row items-center gap-2 py-2"
      >
        <ProductThumb product={product} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            {code ? (
              <Text variant="caption" numberOfLines={1} className="shrink py-1">
                {code}
              </Text>
            ) : null}
            <View>
              <LevelPill product={product} />
            </View>
          </View>
          <Text variant="caption" color="ink-body">
            {t('stock.behindStock', { onHand, committed })}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="remove"
        fill="field"
        label={t('stock.quick.sellOne', { name })}
        disabled={onHand === 0}
        onPress={() => tap(-1)}
      />
      <View aria-hidden className="min-w-11 items-center">
        <Text variant="subtitle" weight="bold" color={stock === 0 ? 'danger' : 'ink'}>
          {figureText(stock)}
        </Text>
        <Text variant="caption">{t('stock.forSaleUnit')}</Text>
      </View>
      <IconButton
        icon="add"
        fill="field"
        label={t('stock.quick.receiveOne', { name })}
        onPress={() => tap(1)}
      />
    </View>
  );
}
