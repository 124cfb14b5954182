import type { ReactElement } from 'react';

import { Heading } from '@/components/kit';
import { useDates } from '@/hooks/use-dates';
import { useNow } from '@/hooks/use-now';
import { t } from '@/lib/text';

const MINUTE_MS = 60_000;

function DayName({ day }: { day: string }): ReactElement {
  const today = useDates().date(useNow(MINUTE_MS));
  return (
    <Heading variant="label" color="ink-soft" className="pb-1 pt-2">
      {day === today ? t('dashboard.today') : day}
    </Heading>
  );
}

/** Names the day above its first row. `above` is the time of the row before. */
export function DayHeading({ at, above }: { at: string; above?: string }): ReactElement | null {
  const { date } = useDates();
  return above && date(above) === date(at) ? null : <DayName day={date(at)} />;
}
