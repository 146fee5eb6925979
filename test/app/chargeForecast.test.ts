import { expect, test } from 'vitest';

import type { Card } from '../../domain/schemas/cards';
import type { AutoRechargeRule } from '../../domain/schemas/chargeRules';
import { forecastAutoRecharge, isPassRenewalDue } from '../../utils/chargeForecast';

const LIMITS = { minTopUpCents: 500, maxTopUpCents: 10_000, maxBalanceCents: 15_000 };
const SERVER_TIME = '2027-03-10T12:00:00Z';
const RULE = {
  thresholdCents: 500,
  topUpCents: 1000,
  monthlyLimitCents: null,
  chargedThisMonthCents: 0,
  lastTriggeredAt: null,
} as AutoRechargeRule;

function createCard(fields: object) {
  const defaults: Partial<Card> = {
    status: 'active',
    lostAt: null,
    walletBalanceCents: 400,
    openWalletCents: 0,
    pendingTopUps: [],
    queuedPass: null,
    passExpiry: '2027-03-13',
  };
  return { ...defaults, ...fields } as Card;
}

test.each([
  ['a balance below the threshold', 'immediate', {}, {}],
  ['a balance equal to the threshold', 'notDue', { walletBalanceCents: 500 }, {}],
  ['a lost card', 'notDue', { lostAt: SERVER_TIME }, {}],
  [
    'a pending manual top-up',
    'immediate',
    { pendingTopUps: [{ kind: 'wallet', channel: 'online' }] },
    {},
  ],
  [
    'a pending auto top-up',
    'afterPendingTopUp',
    { pendingTopUps: [{ kind: 'wallet', channel: 'auto' }] },
    {},
  ],
  ['no room under the cap', 'afterPendingTopUp', { openWalletCents: 14_000 }, {}],
  ['a charge 23 hours ago', 'afterInterval', {}, { lastTriggeredAt: '2027-03-09T13:00:00Z' }],
  ['a charge 24 hours ago', 'immediate', {}, { lastTriggeredAt: '2027-03-09T12:00:00Z' }],
  [
    'a reached monthly limit',
    'nextMonth',
    {},
    { monthlyLimitCents: 1500, chargedThisMonthCents: 1000 },
  ],
])('auto-recharge with %s is %s', (_description, expected, cardFields, ruleFields) => {
  const forecast = forecastAutoRecharge(
    createCard(cardFields),
    { ...RULE, ...ruleFields },
    LIMITS,
    SERVER_TIME,
  );
  expect(forecast.kind).toBe(expected);
});

test.each([
  ['ends in 4 days', false, { passExpiry: '2027-03-14' }],
  ['ends in 3 days', true, {}],
  ['has ended', true, { passExpiry: '2027-01-31' }],
  ['has a queued successor', false, { queuedPass: { startDate: '2027-03-14' } }],
  ['has a pending successor', false, { pendingTopUps: [{ kind: 'pass' }] }],
])('the renewal of a pass that %s is due: %s', (_description, expected, cardFields) => {
  expect(isPassRenewalDue(createCard(cardFields), '2027-03-10')).toBe(expected);
});
