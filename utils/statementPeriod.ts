import { addCalendarDays, type CalendarDate } from '../domain/calendarDate';

export type Period = { from: CalendarDate; to: CalendarDate };
type PeriodErrors = { from?: 'incomplete'; to?: 'incomplete' | 'reversed' };

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A browser reports a year of which only "27" is typed as 0027. */
const FIRST_FOUR_DIGIT_DATE = '1000-01-01';

export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): Period {
  switch (preset) {
    case 'thisMonth':
      return { from: `${today.slice(0, 7)}-01`, to: today };
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    case 'lastMonth':
      return getPreviousPeriod('thisMonth', today);
    case 'lastYear':
      return getPreviousPeriod('thisYear', today);
  }
}

function getPreviousPeriod(preset: PeriodPreset, today: CalendarDate): Period {
  return getPresetPeriod(preset, addCalendarDays(getPresetPeriod(preset, today).from, -1));
}

/** Returns the error of the first invalid field, or null. */
export function validatePeriod({ from, to }: Period): PeriodErrors | null {
  if (from < FIRST_FOUR_DIGIT_DATE) return { from: 'incomplete' };
  if (to < FIRST_FOUR_DIGIT_DATE) return { to: 'incomplete' };
  return to < from ? { to: 'reversed' } : null;
}
