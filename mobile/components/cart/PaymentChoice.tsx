import type { PayMethod } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { ChoiceCard, SectionTitle, View } from '@/components/kit';
import { useConfig } from '@/hooks/use-config';
import { t } from '@/lib/text';

const ICONS = { cod: 'cash-outline', online: 'card-outline' } as const;

interface PaymentChoiceProps {
  value: PayMethod;
  onChange: (method: PayMethod) => void;
}

export function PaymentChoice({ value, onChange }: PaymentChoiceProps): ReactElement {
  const methods: PayMethod[] = useConfig().onlinePayment ? ['cod', 'online'] : ['cod'];
  return (
    <View className="gap-2">
      <SectionTitle title={t('cart.checkout.payment')} />
      {methods.map((method) => (
        <ChoiceCard
          key={method}
          icon={ICONS[method]}
          title={t(`cart.checkout.${method}`)}
          detail={t(`cart.checkout.${method}Hint`)}
          selected={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
}
