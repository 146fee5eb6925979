import { expect, test } from 'vitest';

import { getPresetPeriod, validatePeriod } from '../../utils/statementPeriod';

test.each([
  ['thisMonth', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-06-15'],
  ['lastYear', '2027-06-15', '2026-01-01', '2026-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetPeriod(preset, today)).toEqual({ from, to });
});

test.each([
  ['2027-01-08', '2027-01-08', null],
  ['2027-01-09', '2027-01-08', { to: 'reversed' }],
  ['0027-01-01', '2027-01-08', { from: 'incomplete' }],
  ['2027-01-01', '', { to: 'incomplete' }],
])('validating %j to %j gives %j', (from, to, expected) => {
  expect(validatePeriod({ from, to })).toEqual(expected);
});
