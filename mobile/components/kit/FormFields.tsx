import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { SwitchRow, type SwitchRowProps } from './Rows';
import { Select, type SelectProps } from './Select';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<FieldProps, 'value' | 'onChangeText' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        props.onBlur?.(event);
      }}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<SelectProps<string>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}
