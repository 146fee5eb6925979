import type { CalendarDate } from '../../domain/calendarDate';
import { toZonedInstant } from '../time';

/** The instants in [start, end). */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the range that covers the days `from` to `to` in `timeZone`, both included. */
export function toTimeRange(from: CalendarDate, to: CalendarDate, timeZone: string): TimeRange {
  return { start: toZonedInstant(from, 0, timeZone), end: toZonedInstant(to, 24, timeZone) };
}
