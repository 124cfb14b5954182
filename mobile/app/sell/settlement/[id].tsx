import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SettlementLines } from '@/components/money/SettlementLines';

export default function VendorSettlementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SettlementLines
      id={id}
      back="/sell/money"
      onOpenOrder={(orderId) => router.navigate(`/sell/order/${orderId}`)}
    />
  );
}
