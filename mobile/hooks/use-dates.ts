import { type Dates, datesIn } from '@/lib/dates';

import { useConfig } from './use-config';

/** Formats in the marketplace's time zone, wherever the phone is. */
export function useDates(): Dates {
  return datesIn(useConfig().timeZone);
}
