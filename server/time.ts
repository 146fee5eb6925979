import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { CalendarDate } from '../domain/calendarDate';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every deadline in the server is computed from this clock, never from the database's. */
export interface Clock {
  now(): Date;
}

export function addDuration(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function getEarliest(...instants: [Date, ...Date[]]): Date {
  return new Date(Math.min(...instants.map((instant) => instant.getTime())));
}

/** Returns the instant at which the clocks of `timeZone` show `hour` on `date`. */
export function toZonedInstant(date: CalendarDate, hour: number, timeZone: string): Date {
  return new Date(setHours(parseISO(date, { in: tz(timeZone) }), hour).getTime());
}
