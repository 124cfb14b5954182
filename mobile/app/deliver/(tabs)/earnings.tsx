import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MoneyOverview } from '@/components/money/MoneyOverview';

export default function EarningsRoute(): ReactElement {
  return (
    <MoneyOverview payee="partner" onOpen={(id) => router.navigate(`/deliver/settlement/${id}`)} />
  );
}
