import type { VendorProduct } from '@marketplace/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ErrorNotice, Heading, SettingRow, Text, View } from '@/components/kit';
import { useApiList } from '@/hooks/use-api-query';
import { figureText, t } from '@/lib/text';

const SHOWN_AT_ONCE = 5;

/** The orders that hold a product, with how many each one takes. */
export function OpenOrders({ product }: { product: VendorProduct }): ReactElement {
  const orders = useApiList('GET /orders', {
    query: { productId: product.id, limit: SHOWN_AT_ONCE },
  });
  const units = new Map(
    orders.items.map(({ id, items }) => [
      id,
      items.find((item) => item.productId === product.id)?.qty ?? 0,
    ]),
  );
  const listed = [...units.values()].reduce((sum, qty) => sum + qty, 0);
  const unlisted =
    orders.isSuccess && !orders.isFetching && !orders.hasNextPage ? product.committed - listed : 0;
  return (
    <View>
      <Heading>{t('stock.product.orders')}</Heading>
      <ErrorNotice error={orders.error} onRetry={() => void orders.refetch()} />
      {orders.items.map((order) => (
        <SettingRow
          key={order.id}
          icon="receipt-outline"
          label={t('stock.history.order', { number: String(order.number) })}
          detail={`${order.customerName} · ${t(`orders.status.${order.status}`)}`}
          trailing={<Text variant="section">{`× ${figureText(units.get(order.id) ?? 0)}`}</Text>}
          onPress={() => router.navigate(`/sell/order/${order.id}`)}
        />
      ))}
      {orders.hasNextPage && (
        <Button
          size="small"
          variant="link"
          label={t('stock.product.moreOrders')}
          busy={orders.isFetchingNextPage}
          onPress={() => void orders.fetchNextPage()}
        />
      )}
      {unlisted > 0 && (
        <Text variant="caption">{t('stock.product.unpaid', { units: unlisted })}</Text>
      )}
    </View>
  );
}
