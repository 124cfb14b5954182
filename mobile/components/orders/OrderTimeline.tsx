import type { Order } from '@marketplace/contract';
import type { ReactElement } from 'react';

import { Icon, type IconName, SectionBand, Text, View } from '@/components/kit';
import type { ColorName } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { timelineOf, type TimelineStep } from '@/lib/order-progress';
import { t } from '@/lib/text';

const LOOKS: Record<TimelineStep['state'], { dot: string; text: ColorName; icon?: IconName }> = {
  done: { dot: 'bg-progress', text: 'ink', icon: 'checkmark' },
  current: { dot: 'border-[5px] border-progress bg-success-tint', text: 'success' },
  later: { dot: 'border-2 border-disabled bg-surface', text: 'ink-soft' },
  stopped: { dot: 'bg-danger', text: 'danger', icon: 'close' },
};

function Step({ step, next }: { step: TimelineStep; next?: TimelineStep }): ReactElement {
  const dates = useDates();
  const { dot, text, icon } = LOOKS[step.state];
  const label = t(`orders.status.${step.status}`);
  const at = step.at && dates.dateTime(step.at);
  const spoken = at ? t('orders.step.done', { label, at }) : t('orders.step.later', { label });
  return (
    <View
      accessible
      role="listitem"
      aria-label={step.reason ? `${spoken}. ${step.reason}` : spoken}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className={`h-5 w-5 items-center justify-center rounded-full ${dot}`}>
          {icon && <Icon name={icon} size={14} color="surface" />}
        </View>
        {next && <View className={`w-0.5 flex-1 ${next.at ? 'bg-progress' : 'bg-line'}`} />}
      </View>
      <View className={`flex-1 ${next ? 'pb-3.5' : ''}`}>
        <View className="flex-row items-center gap-2">
          <Text variant={at ? 'label' : 'body'} color={text} className="flex-1">
            {label}
          </Text>
          {at ? <Text variant="caption">{at}</Text> : null}
        </View>
        {step.reason ? <Text>{step.reason}</Text> : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const steps = timelineOf(order);
  return (
    <>
      <SectionBand title={t('orders.progress')} />
      <View role="list" className="p-4">
        {steps.map((step, index) => (
          <Step key={step.status} step={step} next={steps[index + 1]} />
        ))}
      </View>
    </>
  );
}
