import type { Delivery } from '@marketplace/contract';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Card, IconButton, Text, View } from '@/components/kit';
import { toastError } from '@/hooks/use-api-action';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';

interface StopCardProps {
  title: string;
  contact: Delivery['store'] & { notes?: string | null };
  /** Where the partner is heading now. */
  isNext: boolean;
}

export function StopCard({
  title,
  contact: { name, phone, address, notes },
  isNext,
}: StopCardProps): ReactElement {
  return (
    <Card variant={isNext ? 'warm' : 'plain'} className="gap-1 py-3 pl-4 pr-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" weight="semibold" color="brand">
            {title}
          </Text>
          <Text variant="section">{name}</Text>
          <Text>{addressLines(address)}</Text>
          {phone ? <Text>{phone}</Text> : null}
        </View>
        {phone ? (
          <IconButton
            icon="call"
            color="success"
            fill="success-tint"
            label={t('partner.active.call', { name })}
            onPress={() => void openURL(`tel:${phone}`).catch(toastError)}
          />
        ) : null}
      </View>
      {address.approximate && <Text variant="caption">{t('partner.active.approximate')}</Text>}
      {notes ? <Text variant="label">{t('orders.notes', { notes })}</Text> : null}
    </Card>
  );
}
