import type { ReactElement } from 'react';

import { ErrorNotice, View } from '@/components/kit';
import { FormField } from '@/components/kit/forms';
import { PinMap } from '@/components/map';
import type { AddressForm } from '@/hooks/use-address-form';
import { t } from '@/lib/text';

import { LocateButton } from './LocateButton';
import { TownList, TownSearch } from './TownSearch';

export function AddressFields({ address }: { address: AddressForm }): ReactElement {
  const { form, pin, namesakes, lookupError, chooseTown, placePin } = address;
  const { control } = form;
  return (
    <>
      <View className="gap-2">
        <TownSearch near={pin} onChoose={chooseTown} />
        <LocateButton onFound={placePin} />
        {pin && (
          <PinMap pin={pin} onPick={(point, approximate) => void placePin(point, approximate)} />
        )}
      </View>
      <FormField
        control={control}
        name="line1"
        label={t('addresses.line1')}
        autoComplete="address-line1"
      />
      <FormField
        control={control}
        name="line2"
        label={t('addresses.line2')}
        autoComplete="address-line2"
      />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="city"
          label={t('addresses.city')}
          autoCapitalize="words"
          className="flex-[3]"
        />
        <FormField
          control={control}
          name="postcode"
          label={t('addresses.postcode')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          className="flex-[2]"
        />
      </View>
      {namesakes.length > 0 && <TownList towns={namesakes} onChoose={chooseTown} />}
      <ErrorNotice error={lookupError} />
    </>
  );
}
