import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MoneyOverview } from '@/components/money/MoneyOverview';

export default function MoneyRoute(): ReactElement {
  return (
    <MoneyOverview payee="vendor" onOpen={(id) => router.navigate(`/sell/settlement/${id}`)} />
  );
}
