type Instant = string | number | Date;

export interface Dates {
  /** "Jan 6, 2027" */
  date: (instant: Instant) => string;
  /** "7:05 PM" */
  time: (instant: Instant) => string;
  /** "Jan 6, 7:05 PM" */
  dateTime: (instant: Instant) => string;
  /** A calendar day such as "2027-01-06", which has no zone: "Jan 6, 2027". */
  day: (day: string) => string;
}

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const byZone = new Map<string, Dates>();

// Only `format` is used: Hermes lacks the parts of Intl that time-zone libraries lean on.
function formatter(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (instant) => (format ??= new Intl.DateTimeFormat('en', options)).format(new Date(instant));
}

export function datesIn(timeZone: string): Dates {
  const dates = byZone.get(timeZone) ?? {
    date: formatter({ ...DATE, timeZone }),
    time: formatter({ ...TIME, timeZone }),
    dateTime: formatter({ month: 'short', day: 'numeric', ...TIME, timeZone }),
    day: formatter({ ...DATE, timeZone: 'UTC' }),
  };
  byZone.set(timeZone, dates);
  return dates;
}

/** 605 is "10:05". */
export function countdownText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
