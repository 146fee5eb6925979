import { addCalendarDays, type CalendarDate } from '../../domain/calendarDate';
import type { CardFacts } from '../../domain/schemas/cards';
import type { PassProduct } from '../../domain/schemas/config';
import type { PassPeriod } from '../../server/gateways/cardSystem';

export function getPassEndDate(product: PassProduct, startDate: CalendarDate): CalendarDate {
  return addCalendarDays(startDate, product.durationDays - 1);
}

export function quotePassPeriod(
  card: CardFacts,
  product: PassProduct,
  today: CalendarDate,
): PassPeriod {
  const lastCoveredDate = card.queuedPass?.endDate ?? card.passExpiry;
  const isCoveredToday = lastCoveredDate !== null && lastCoveredDate >= today;
  const startDate = isCoveredToday ? addCalendarDays(lastCoveredDate, 1) : today;
  return { startDate, endDate: getPassEndDate(product, startDate) };
}

/** Starts a queued pass and expires the card when their dates have come. Mutates `card`. */
export function applyCalendar(card: CardFacts, today: CalendarDate): void {
  if (card.queuedPass && card.queuedPass.startDate <= today) {
    card.passProductId = card.queuedPass.passProductId;
    card.passName = card.queuedPass.passName;
    card.passExpiry = card.queuedPass.endDate;
    card.queuedPass = null;
  }
  if (card.status === 'active' && card.cardExpiry < today) card.status = 'expired';
}

/** Returns the last day on which `applyCalendar` leaves `card` unchanged, or null if it always will. */
export function getValidThroughDate(card: CardFacts): CalendarDate | null {
  const dates: CalendarDate[] = [];
  if (card.status === 'active') dates.push(card.cardExpiry);
  if (card.queuedPass) dates.push(addCalendarDays(card.queuedPass.startDate, -1));
  return dates.sort()[0] ?? null;
}
