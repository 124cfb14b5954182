import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/tokens';
import { fontFamily } from '@/lib/fonts';
import { t } from '@/lib/text';
import { IconButton } from './Button';
import { View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

const BOXES = {
  outline: 'rounded-lg border bg-surface',
  filled: 'rounded-lg border-b-2 bg-field',
};

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  variant?: keyof typeof BOXES;
  /** Lays out the whole field, such as `flex-1` for two in a row. */
  className?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

/** The label, box and message around any control. */
export function FieldFrame({
  label,
  error,
  hint,
  variant = 'outline',
  className = '',
  focused = false,
  children,
}: FieldFrameProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const restingEdge = variant === 'filled' ? 'border-brand' : 'border-outline';
  const focusedEdge = variant === 'filled' ? 'border-ink' : 'border-brand';
  const edge = error ? 'border-danger' : focused ? focusedEdge : restingEdge;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color="ink-body">
        {label}
      </Text>
      <View className={`min-h-12 flex-row items-center ${BOXES[variant]} ${edge}`}>{children}</View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function Input({ className = '', ...props }: InputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors['ink-soft']}
      className={`min-w-0 flex-1 text-[16px] text-ink web:outline-none ${className}`}
      style={{ fontFamily }}
      {...props}
    />
  );
}

export interface FieldProps extends FieldFrameProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Hides the text, with a button that reveals it. */
  password?: boolean;
}

export function Field({
  label,
  error,
  hint,
  variant,
  className,
  leading,
  trailing,
  password = false,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, variant, className, focused }}>
      {leading}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        // iOS brings a field out from under the keyboard only if it does not scroll by itself.
        scrollEnabled={input.multiline ? false : undefined}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`px-4 py-3 ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
        {...(password && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {password && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          color="ink-soft"
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

interface SearchPillProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** White, for a coloured ground. */
  light?: boolean;
  trailing?: ReactNode;
}

export function SearchPill({
  label,
  light = false,
  trailing,
  className = '',
  ...input
}: SearchPillProps): ReactElement {
  return (
    <View
      className={`min-h-11 flex-row items-center rounded-full pl-4 ${light ? 'bg-surface' : 'bg-field'} ${className}`}
    >
      <Icon name="search" size={18} color="ink-soft" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 px-2"
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="outline"
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
