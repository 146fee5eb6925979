import { expect, test } from 'vitest';
import { toTimeRange } from '../../../server/statements/timeRange';

test.each([
  ['2027-01-08', '2027-01-07T23:00:00Z', '2027-01-08T23:00:00Z'],
  ['2027-03-28', '2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z'],
  ['2027-10-31', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z'],
])('%s in Madrid lasts from %s to %s', (date, start, end) => {
  expect(toTimeRange(date, date, 'Europe/Madrid')).toEqual({
    start: new Date(start),
    end: new Date(end),
  });
});
