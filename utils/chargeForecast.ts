import { countDaysBetween, type CalendarDate } from '../domain/calendarDate';
import { PASS_ENDING_DAYS } from '../domain/limits';
import type { Card } from '../domain/schemas/cards';
import type { AutoRechargeRule } from '../domain/schemas/chargeRules';
import { getRemainingCapacityCents, type AmountLimits } from '../domain/topUpRules';

const AUTO_RECHARGE_INTERVAL_MS = 24 * 60 * 60_000;

/** When the next charge happens. Every kind but `notDue` has the balance below the threshold. */
export type AutoRechargeForecast =
  | { kind: 'notDue' | 'immediate' | 'afterPendingTopUp' | 'nextMonth' }
  | { kind: 'afterInterval'; dueAt: string };

/** Predicts what the server does when `rule` is saved as enabled. */
export function forecastAutoRecharge(
  card: Card,
  rule: AutoRechargeRule,
  limits: AmountLimits,
  serverTime: string,
): AutoRechargeForecast {
  if (!canBeCharged(card) || card.walletBalanceCents >= rule.thresholdCents) {
    return { kind: 'notDue' };
  }
  if (rule.chargedThisMonthCents + rule.topUpCents > (rule.monthlyLimitCents ?? Infinity)) {
    return { kind: 'nextMonth' };
  }

  const hasOpenAutoTopUp = card.pendingTopUps.some(
    ({ kind, channel }) => kind === 'wallet' && channel === 'auto',
  );
  const exceedsBalanceCap = rule.topUpCents > getRemainingCapacityCents(card, limits);
  if (hasOpenAutoTopUp || exceedsBalanceCap) return { kind: 'afterPendingTopUp' };

  const dueAtMs = rule.lastTriggeredAt
    ? Date.parse(rule.lastTriggeredAt) + AUTO_RECHARGE_INTERVAL_MS
    : 0;
  return dueAtMs > Date.parse(serverTime)
    ? { kind: 'afterInterval', dueAt: new Date(dueAtMs).toISOString() }
    : { kind: 'immediate' };
}

/** True if the server buys the next pass as soon as a renewal rule is saved as enabled. */
export function isPassRenewalDue(card: Card, today: CalendarDate): boolean {
  const hasNextPass =
    card.queuedPass !== null || card.pendingTopUps.some(({ kind }) => kind === 'pass');
  if (!canBeCharged(card) || hasNextPass || card.passExpiry === null) return false;
  return countDaysBetween(today, card.passExpiry) <= PASS_ENDING_DAYS;
}

function canBeCharged({ status, lostAt }: Card): boolean {
  return status === 'active' && lostAt === null;
}
