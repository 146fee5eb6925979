/** A date with no time zone, as `YYYY-MM-DD`. String comparison gives chronological order. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;

/** Constructing a formatter costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the date that `instant` falls on in `timeZone`. */
export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  const [month, day, year] = getFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `to` is earlier than `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
