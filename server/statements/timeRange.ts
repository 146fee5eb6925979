import { TZDate } from '@date-fns/tz';
import type { CalendarDate } from '../../domain/calendarDate';

/** The instants in [start, end). */
export interface TimeRange {
  start: Date;
  end: Date;
}

function getMidnight(date: CalendarDate, dayOffset: number, timeZone: string): Date {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime());
}

/** Returns the range that covers the days `from` to `to` in `timeZone`, both included. */
export function toTimeRange(from: CalendarDate, to: CalendarDate, timeZone: string): TimeRange {
  return { start: getMidnight(from, 0, timeZone), end: getMidnight(to, 1, timeZone) };
}
