import { TZDate } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/limits';

const DATE_PATTERN = 'd MMM yyyy';
const LOCALES: Record<Language, Locale> = { en: enGB, es };

/** "8 Jan 2027". */
export function formatCalendarDate(date: CalendarDate, language: Language): string {
  // With no offset the text parses as local time, which is also what `format` prints.
  return format(`${date}T12:00`, DATE_PATTERN, { locale: LOCALES[language] });
}

/** "8 Jan 2027, 09:42", in `timeZone`. */
export function formatDateTime(instant: Date, timeZone: string, language: Language): string {
  return format(new TZDate(instant, timeZone), `${DATE_PATTERN}, HH:mm`, {
    locale: LOCALES[language],
  });
}
