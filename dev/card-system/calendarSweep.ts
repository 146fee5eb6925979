import type { CalendarDate } from '../../domain/calendarDate';
import { changeCard } from './changeCard';
import { getToday, type StandInContext } from './context';

/** Brings every card up to today's date. Reads call it first, in place of a job at midnight. */
export type SweepCalendar = () => Promise<void>;

export function createCalendarSweep(context: StandInContext): SweepCalendar {
  let sweptDate: CalendarDate | null = null;

  return async () => {
    const today = getToday(context);
    if (today === sweptDate) return;
    const outdatedCards = await context.db
      .selectFrom('card_system.cards')
      .select('number')
      .where('valid_through', '<', today)
      .orderBy('position')
      .execute();
    // `changeCard` itself applies the calendar.
    for (const { number } of outdatedCards) await changeCard(context, number, () => {});
    sweptDate = today;
  };
}
