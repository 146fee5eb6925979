import { expect, test } from 'vitest';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../../domain/calendarDate';
import { getLastValidDate } from '../../domain/paymentMethodExpiry';

test.each([
  ['2027-01-08T22:59:00Z', '2027-01-08'],
  ['2027-01-08T23:00:00Z', '2027-01-09'],
  ['2027-07-08T22:00:00Z', '2027-07-09'],
])('toCalendarDate maps %s to %s in Madrid', (instant, expected) => {
  expect(toCalendarDate(new Date(instant), 'Europe/Madrid')).toBe(expected);
});

test('addCalendarDays ignores a clock change', () => {
  expect(addCalendarDays('2027-03-27', 2)).toBe('2027-03-29');
});

test('countDaysBetween is negative for a past date', () => {
  expect(countDaysBetween('2027-11-01', '2027-10-30')).toBe(-2);
});

test('a bank card is valid through the last day of its expiry month', () => {
  expect(getLastValidDate({ expiryMonth: 2, expiryYear: 2028 })).toBe('2028-02-29');
});
