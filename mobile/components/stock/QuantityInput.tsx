import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { IconButton, View } from '@/components/kit';
import { colors } from '@/constants/tokens';
import { fontFamily } from '@/lib/fonts';
import { stepped } from '@/lib/stock/typed-values';
import { t } from '@/lib/text';

interface QuantityInputProps {
  label: string;
  value: string;
  onChange: (typed: string) => void;
  invalid?: boolean;
  disabled?: boolean;
  /** Fills its row, in larger type. */
  large?: boolean;
  onSubmit?: () => void;
}

/** A figure that can be typed, between a minus and a plus. */
export function QuantityInput({
  label,
  value,
  onChange,
  invalid = false,
  disabled = false,
  large = false,
  onSubmit,
}: QuantityInputProps): ReactElement {
  const size = large ? 'min-h-14 min-w-0 flex-1 text-[24px]' : 'min-h-11 w-16 text-[16px]';
  return (
    <View className={`flex-row items-center ${large ? 'gap-3' : 'gap-0'}`}>
      <IconButton
        icon="remove"
        fill="field"
        label={t('common.decrease', { label })}
        disabled={disabled || value === '0'}
        onPress={() => onChange(stepped(value, -1))}
      />
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        readOnly={disabled}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={20}
        maxFontSizeMultiplier={1.5}
        placeholder="–"
        placeholderTextColor={colors['ink-soft']}
        className={`rounded-lg border bg-surface px-1 font-semibold text-ink ${size} ${invalid ? 'border-danger' : 'border-outline'}`}
        style={{ fontFamily, textAlign: 'center' }}
      />
      <IconButton
        icon="add"
        fill="field"
        label={t('common.increase', { label })}
        disabled={disabled}
        onPress={() => onChange(stepped(value, 1))}
      />
    </View>
  );
}
