import { expect, test } from 'vitest';

import { formatAmountFields, parseAmountFields } from '../../utils/autoRechargeForm';

const LIMITS = { minTopUpCents: 500, maxTopUpCents: 10_000, maxBalanceCents: 15_000 };
const VALID_FIELDS = { threshold: '5', topUp: '10', monthlyLimit: '' };

test.each([
  { thresholdCents: 500, topUpCents: 1000, monthlyLimitCents: null },
  { thresholdCents: 250, topUpCents: 10_000, monthlyLimitCents: 120_000 },
])('formatted amounts parse back unchanged: %o', (amounts) => {
  expect(parseAmountFields(formatAmountFields(amounts), LIMITS)).toEqual({
    ok: true,
    value: amounts,
  });
});

test.each([
  ['threshold', '', 'amount_invalid'],
  ['threshold', '140', 'threshold_too_high'],
  ['topUp', '10,50', 'amount_not_whole'],
  ['topUp', '4', 'amount_below_minimum'],
  ['monthlyLimit', '1.000', 'amount_invalid'],
  ['monthlyLimit', '0', 'monthly_limit_too_low'],
])('%s "%s" is refused with %s', (field, text, code) => {
  expect(parseAmountFields({ ...VALID_FIELDS, [field]: text }, LIMITS)).toEqual({
    ok: false,
    field,
    code,
  });
});
