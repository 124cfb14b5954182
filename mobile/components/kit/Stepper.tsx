import type { ReactElement } from 'react';
import { t } from '@/lib/text';
import { IconButton } from './Button';
import { View } from './elements';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Increase …" and "Decrease …". */
  label: string;
  value: number;
  min?: number;
  max?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min = 0,
  max = Infinity,
  disabled = false,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <IconButton
        icon="remove"
        fill="field"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.min(value - 1, max))}
      />
      <Text variant="section" aria-live="polite" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        repeats
        fill="field"
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
