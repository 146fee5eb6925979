import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { ServerContext } from '../context';

/** Returns today's date in the time zone of the operator. */
export async function getOperatorDate({ catalog, clock }: ServerContext): Promise<CalendarDate> {
  const { timeZone } = await catalog.getConfig();
  return toCalendarDate(clock.now(), timeZone);
}
