import { Fragment, type ReactElement } from 'react';
import { t } from '@/lib/text';
import { View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

/** `current` counts from 1. */
export function WizardProgress({
  current,
  total,
}: {
  current: number;
  total: number;
}): ReactElement {
  const steps = Array.from({ length: total }, (_, index) => index + 1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { current, total })}
      className="flex-row items-center"
    >
      {steps.map((step) => {
        const reached = step <= current;
        const done = step < current;
        return (
          <Fragment key={step}>
            {step > 1 && <View className={`h-0.5 flex-1 ${reached ? 'bg-ink' : 'bg-disabled'}`} />}
            <View
              className={`h-7 w-7 items-center justify-center rounded-full border-2 ${reached ? 'border-ink' : 'border-disabled'} ${done ? 'bg-ink' : 'bg-surface'}`}
            >
              {done ? (
                <Icon name="checkmark" size={16} color="surface" />
              ) : (
                <Text variant="caption" weight="semibold" color={reached ? 'ink' : 'ink-soft'}>
                  {step}
                </Text>
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
