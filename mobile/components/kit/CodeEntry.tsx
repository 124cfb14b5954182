import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { View } from './elements';
import { FieldError } from './Field';
import { Text } from './Text';

interface CodeEntryProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  disabled?: boolean;
}

/** One real input lies over the boxes, so paste, autofill and screen readers all work. */
export function CodeEntry({
  label,
  length,
  value,
  onChange,
  onComplete,
  error,
  disabled = false,
}: CodeEntryProps): ReactElement {
  const [focused, setFocused] = useState(false);

  const onChangeText = (text: string): void => {
    const code = text.replace(/\D/g, '').slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  };
  const edgeOf = (index: number): string => {
    if (focused && index === Math.min(value.length, length - 1)) return 'border-2 border-brand';
    return error ? 'border border-danger' : 'border border-outline';
  };

  return (
    <View className="items-center gap-2">
      <View className="relative w-full">
        <View aria-hidden className="flex-row justify-center gap-2">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 max-w-14 flex-1 items-center justify-center rounded-lg ${disabled ? 'bg-line' : 'bg-canvas'} ${edgeOf(index)}`}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          readOnly={disabled}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view that is fully transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
