import type { ReactElement } from 'react';

import { AmountRow, Panel, Picture, SectionTitle, View } from '@/components/kit';
import { useConfig } from '@/hooks/use-config';
import { useMoney } from '@/hooks/use-money';
import { photoSource } from '@/lib/api';
import { type CartLine, groupByStore, totalsOf } from '@/lib/cart/lines';
import { t } from '@/lib/text';

/** What each store will send, with its own delivery fee. */
export function CheckoutReview({ lines }: { lines: CartLine[] }): ReactElement {
  const { format } = useMoney();
  const { deliveryFee } = useConfig();
  const groups = groupByStore(lines);
  const count = groups.length;
  return (
    <View className="gap-2">
      <SectionTitle
        title={t('cart.checkout.review')}
        subtitle={count > 1 ? t('cart.checkout.separateOrders', { count }) : undefined}
      />
      {groups.map((group) => (
        <Panel key={group.vendorId} title={group.storeName}>
          {group.lines.map(({ productId, photo, name, qty, priceSnapshot }) => (
            <View key={productId} className="flex-row items-center gap-3">
              <Picture uri={photoSource(photo, 'thumb')?.uri} className="h-10 w-10 rounded-md" />
              <View className="flex-1">
                <AmountRow
                  label={t('cart.checkout.line', { qty, name })}
                  value={format(qty * priceSnapshot)}
                />
              </View>
            </View>
          ))}
          <AmountRow label={t('common.deliveryFee')} value={format(deliveryFee)} />
        </Panel>
      ))}
    </View>
  );
}

export function CheckoutTotals({ lines }: { lines: CartLine[] }): ReactElement {
  const { format } = useMoney();
  const { stores, subtotal, fees, total } = totalsOf(lines, useConfig().deliveryFee);
  return (
    <View className="gap-1">
      <AmountRow label={t('common.subtotal')} value={format(subtotal)} />
      <AmountRow label={t('cart.checkout.deliveryFees', { count: stores })} value={format(fees)} />
      <AmountRow total label={t('common.total')} value={format(total)} />
    </View>
  );
}
