import { expect, test } from 'vitest';
import { getAutoRechargeTiming, isPassRenewalDue } from '../../domain/automaticCharges';
import { isCardUsable } from '../../domain/topUpRules';

const LIMITS = { minTopUpCents: 500, maxTopUpCents: 10_000, maxBalanceCents: 15_000 };
const NOW = new Date('2027-03-10T12:00:00Z');
const CARD = {
  walletBalanceCents: 400,
  openWalletCents: 0,
  queuedPass: null,
  passExpiry: '2027-03-13',
};
const RULE = {
  thresholdCents: 500,
  topUpCents: 1000,
  monthlyLimitCents: null,
  chargedThisMonthCents: 0,
  lastTriggeredAt: null,
};

test.each([
  ['a balance below the threshold', 'immediate', {}],
  ['a balance equal to the threshold', 'notDue', { card: { walletBalanceCents: 500 } }],
  ['an open manual top-up', 'immediate', { topUps: [{ kind: 'wallet', channel: 'online' }] }],
  ['an open auto top-up', 'afterPendingTopUp', { topUps: [{ kind: 'wallet', channel: 'auto' }] }],
  ['no room under the cap', 'afterPendingTopUp', { card: { openWalletCents: 14_000 } }],
  ['a charge 23 hours ago', 'afterInterval', { rule: { lastTriggeredAt: '2027-03-09T13:00:00Z' } }],
  ['a charge 24 hours ago', 'immediate', { rule: { lastTriggeredAt: '2027-03-09T12:00:00Z' } }],
  [
    'a reached monthly limit',
    'nextMonth',
    { rule: { monthlyLimitCents: 1500, chargedThisMonthCents: 1000 } },
  ],
])('auto-recharge with %s is %s', (_description, expected, { card, rule, topUps = [] }) => {
  const timing = getAutoRechargeTiming(
    { ...CARD, ...card },
    topUps,
    { ...RULE, ...rule },
    LIMITS,
    NOW,
  );
  expect(timing.kind).toBe(expected);
});

test.each([
  ['ends in 4 days', false, { card: { passExpiry: '2027-03-14' } }],
  ['ends in 3 days', true, {}],
  ['has ended', true, { card: { passExpiry: '2027-01-31' } }],
  ['has a queued successor', false, { card: { queuedPass: { startDate: '2027-03-14' } } }],
  ['has a pending successor', false, { topUps: [{ kind: 'pass' }] }],
])('the renewal of a pass that %s is due: %s', (_description, expected, { card, topUps = [] }) => {
  expect(isPassRenewalDue({ ...CARD, ...card }, topUps, '2027-03-10')).toBe(expected);
});

test('a lost card is not usable', () => {
  expect(isCardUsable({ status: 'active', lostAt: NOW.toISOString() })).toBe(false);
});
