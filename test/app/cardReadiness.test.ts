import { describe, expect, test } from 'vitest';

import type { Card } from '../../domain/schemas/cards';
import { countRides, findAttentionItems, getBalanceLevel } from '../../utils/cardReadiness';

const CONTEXT = { today: '2027-03-10', fareCentsByProfile: { general: 140, child: 0 } };

function createCard(fields: object = {}) {
  return {
    status: 'active',
    profileCode: 'general',
    walletBalanceCents: 1000,
    cardExpiry: '2030-01-01',
    passExpiry: null,
    queuedPass: null,
    pendingTopUps: [],
    autoRecharge: { status: 'off' },
    passRenewal: { status: 'off' },
    lowBalanceAlertCents: null,
    lostAt: null,
    ...fields,
  } as unknown as Card;
}

test.each([
  [{ walletBalanceCents: 279 }, 1],
  [{ walletBalanceCents: 280 }, 2],
  [{ walletBalanceCents: -40 }, 0],
  [{ profileCode: 'child' }, null],
  [{ profileCode: 'other' }, null],
])('countRides of %j is %s', (fields, expected) => {
  expect(countRides(createCard(fields), CONTEXT)).toBe(expected);
});

test.each([
  [{ walletBalanceCents: 280 }, 'sufficient'],
  [{ walletBalanceCents: 279 }, 'low'],
  [{ walletBalanceCents: 139 }, 'insufficient'],
  [{ lowBalanceAlertCents: 1500 }, 'low'],
  [{ walletBalanceCents: 0, passExpiry: '2027-03-10' }, 'sufficient'],
  [{ walletBalanceCents: 0, passExpiry: '2027-03-09' }, 'insufficient'],
])('the balance level of %j is %s', (fields, expected) => {
  expect(getBalanceLevel(createCard(fields), CONTEXT)).toBe(expected);
});

describe('findAttentionItems', () => {
  const findReasons = (...fieldSets: object[]) =>
    findAttentionItems(fieldSets.map(createCard), CONTEXT).map(({ reason }) => reason);

  test.each([
    [{ walletBalanceCents: 0 }, 'noRides'],
    [{ walletBalanceCents: 200 }, 'lowBalance'],
    [{ passExpiry: '2027-03-13' }, 'passEnding'],
    [{ autoRecharge: { status: 'paused' } }, 'autoRechargePaused'],
    [{ passRenewal: { status: 'paused' } }, 'passRenewalPaused'],
    [{ cardExpiry: '2027-04-09' }, 'cardExpiring'],
    [{ status: 'blocked', walletBalanceCents: 0 }, 'unusable'],
  ])('reports %j as %s', (fields, expected) => {
    expect(findReasons(fields)).toEqual([expected]);
  });

  test.each([
    { passExpiry: '2027-03-14' },
    { passExpiry: '2027-03-11', queuedPass: { endDate: '2027-04-10' } },
    { passExpiry: '2027-03-11', passRenewal: { status: 'active' } },
    { walletBalanceCents: 0, pendingTopUps: [{ kind: 'wallet' }] },
    { walletBalanceCents: 0, pendingTopUps: [{ kind: 'pass' }] },
    { walletBalanceCents: 200, autoRecharge: { status: 'active' } },
    { walletBalanceCents: 0, lostAt: '2027-03-01T10:00:00Z' },
  ])('reports nothing for %j', (fields) => {
    expect(findReasons(fields)).toEqual([]);
  });

  test('reports an empty card whose active auto-recharge has ordered nothing', () => {
    expect(findReasons({ walletBalanceCents: 0, autoRecharge: { status: 'active' } })).toEqual([
      'noRides',
    ]);
  });

  test('orders cards by urgency', () => {
    expect(findReasons({ cardExpiry: '2027-04-01' }, { walletBalanceCents: 0 })).toEqual([
      'noRides',
      'cardExpiring',
    ]);
  });
});
