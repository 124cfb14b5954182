import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SettlementLines } from '@/components/money/SettlementLines';

export default function PartnerSettlementRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SettlementLines id={id} back="/deliver/earnings" />;
}
