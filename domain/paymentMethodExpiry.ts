import type { CalendarDate } from './calendarDate';

interface BankCardExpiry {
  expiryMonth: number;
  expiryYear: number;
}

/** A bank card is valid through the last day of its expiry month. */
export function getLastValidDate({ expiryMonth, expiryYear }: BankCardExpiry): CalendarDate {
  // Day 0 of the next month, as Date counts months from 0.
  return new Date(Date.UTC(expiryYear, expiryMonth, 0)).toISOString().slice(0, 10);
}

export function isPaymentMethodExpired(method: BankCardExpiry, today: CalendarDate): boolean {
  return getLastValidDate(method) < today;
}
