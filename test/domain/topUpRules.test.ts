import { expect, test } from 'vitest';
import { checkAutoRecharge, checkPassStart, checkWalletTopUp } from '../../domain/topUpRules';

const LIMITS = { minTopUpCents: 500, maxTopUpCents: 10_000, maxBalanceCents: 15_000 };

test.each([
  [0, 0, 500, null],
  [0, 0, 400, 'amount_below_minimum'],
  [0, 0, 10_100, 'amount_above_maximum'],
  [0, 0, 1050, 'amount_not_whole'],
  [4000, 1000, 10_000, null],
  [4001, 1000, 10_000, 'balance_cap_exceeded'],
  [-100, 5100, 10_000, null],
])(
  'checkWalletTopUp with balance %i, open %i and amount %i returns %s',
  (walletBalanceCents, openWalletCents, amountCents, expected) => {
    expect(checkWalletTopUp({ walletBalanceCents, openWalletCents }, amountCents, LIMITS)).toBe(
      expected,
    );
  },
);

test.each([
  [{ thresholdCents: 13_999, topUpCents: 1000 }, null],
  [{ thresholdCents: 14_000, topUpCents: 1000 }, 'threshold_too_high'],
  [{ thresholdCents: 500, topUpCents: 1000, monthlyLimitCents: 900 }, 'monthly_limit_too_low'],
])('checkAutoRecharge(%j) returns %s', (rule, expected) => {
  expect(checkAutoRecharge(rule, LIMITS)).toBe(expected);
});

test.each([
  ['2027-03-02', null],
  ['2027-03-01', 'pass_starts_after_card_expiry'],
])(
  'checkPassStart for a pass from 2027-03-01 and card expiry %s returns %s',
  (cardExpiry, expected) => {
    expect(checkPassStart(cardExpiry, '2027-03-01')).toBe(expected);
  },
);
