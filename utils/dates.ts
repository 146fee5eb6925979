import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { getDateLocale, i18n } from '../locales/i18n';

const DATE_PATTERN = 'd MMM yyyy';
const TIME_PATTERN = 'HH:mm';

function formatIsoText(isoText: string, pattern: string): string {
  return format(parseISO(isoText), pattern, { locale: getDateLocale() });
}

/** The day of an ISO timestamp in the phone's time zone: "8 Jan 2027". */
export function formatDate(timestamp: string): string {
  return formatIsoText(timestamp, DATE_PATTERN);
}

/** A `YYYY-MM-DD` date of the operator's calendar, which reads the same in any time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return formatDate(`${calendarDate}T12:00`);
}

/** "09:42" */
export function formatTime(timestamp: string): string {
  return formatIsoText(timestamp, TIME_PATTERN);
}

/** "8 Jan 2027, 09:42" */
export function formatDateTime(timestamp: string): string {
  return formatIsoText(timestamp, `${DATE_PATTERN}, ${TIME_PATTERN}`);
}

/** "Today, 09:42" or "Yesterday, 09:42"; any other day as `formatDateTime`. */
export function formatRelativeDateTime(timestamp: string): string {
  if (isToday(timestamp)) return i18n.t('common.todayAt', { time: formatTime(timestamp) });
  if (isYesterday(timestamp)) return i18n.t('common.yesterdayAt', { time: formatTime(timestamp) });
  return formatDateTime(timestamp);
}
