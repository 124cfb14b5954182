import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Field, Icon, OptionSheet, Tappable, Text } from '@/components/kit';
import { countries, countryName, dialCode, withDialCode, withoutDialCode } from '@/lib/countries';
import { t } from '@/lib/text';
import { useCodeRequestStore } from '@/stores/code-request';

const options = Object.entries(countries).map(([value, { name, dial }]) => ({
  value,
  label: name,
  detail: dial,
}));

interface PhoneEntryProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  variant?: 'outline' | 'filled';
  onSubmit?: () => void;
}

/** The form's value is the number with its dialling code. A typed "+" overrides the country. */
export function PhoneEntry<Values extends FieldValues, Output>({
  control,
  name,
  variant,
  onSubmit,
}: PhoneEntryProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const country = useCodeRequestStore((state) => state.country);
  const [choosing, setChoosing] = useState(false);
  const typed = withoutDialCode(value, country);
  const dial = dialCode(country);

  const countryCell = (
    <Tappable
      aria-label={t('entry.countryCode', { country: countryName(country), dial })}
      onPress={() => setChoosing(true)}
      className="min-h-12 min-w-20 flex-row items-center justify-center gap-1 border-r border-disabled px-3"
    >
      {typed.startsWith('+') ? (
        <Icon name="globe-outline" />
      ) : (
        <Text variant="section">{dial}</Text>
      )}
      <Icon name="chevron-down" size={16} color="ink-soft" />
    </Tappable>
  );

  return (
    <>
      <Field
        ref={ref}
        label={t('entry.phone')}
        variant={variant}
        leading={countryCell}
        value={typed}
        error={fieldState.error?.message}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={(text) => onChange(withDialCode(text, country))}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
      />
      <OptionSheet
        label={t('entry.country')}
        options={options}
        value={country}
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChange={(chosen) => {
          useCodeRequestStore.setState({ country: chosen });
          onChange(withDialCode(typed, chosen));
        }}
      />
    </>
  );
}
