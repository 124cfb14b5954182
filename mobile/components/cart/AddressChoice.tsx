import type { Address } from '@marketplace/contract';
import { type ReactElement, useState } from 'react';

import { AddressSheet } from '@/components/addresses/AddressSheet';
import { Button, ChoiceCard, SectionTitle, View } from '@/components/kit';
import { addressLines } from '@/lib/address-text';
import { t } from '@/lib/text';

const SHOWN_AT_FIRST = 3;

interface AddressChoiceProps {
  addresses: Address[];
  chosen: Address | undefined;
  onChoose: (address: Address) => void;
}

export function AddressChoice({ addresses, chosen, onChoose }: AddressChoiceProps): ReactElement {
  const [adding, setAdding] = useState(false);
  const [showAll, setShowAll] = useState(false);
  const shown = addresses.filter(
    ({ id }, index) => showAll || index < SHOWN_AT_FIRST || id === chosen?.id,
  );
  const seeAll = shown.length < addresses.length && (
    <Button
      variant="link"
      size="small"
      label={t('common.seeAll')}
      onPress={() => setShowAll(true)}
    />
  );
  return (
    <View className="gap-2">
      <SectionTitle title={t('cart.checkout.address')} action={seeAll} />
      {shown.map((address) => (
        <ChoiceCard
          key={address.id}
          icon="location-outline"
          title={address.label}
          detail={addressLines(address)}
          selected={address.id === chosen?.id}
          onPress={() => onChoose(address)}
        />
      ))}
      <Button
        variant="outline"
        size={chosen ? 'small' : 'large'}
        icon="add"
        label={t('cart.checkout.addAddress')}
        onPress={() => setAdding(true)}
        className={chosen && 'self-start'}
      />
      <AddressSheet
        visible={adding}
        onClose={() => setAdding(false)}
        onSaved={(address) => {
          onChoose(address);
          setAdding(false);
        }}
      />
    </View>
  );
}
