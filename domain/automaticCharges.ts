import { countDaysBetween, type CalendarDate } from './calendarDate';
import { PASS_ENDING_DAYS } from './limits';
import type { Card } from './schemas/cards';
import type { AutoRechargeRule } from './schemas/chargeRules';
import type { TopUp } from './schemas/topUps';
import { getRemainingCapacityCents, type AmountLimits } from './topUpRules';

// The server charges by these rules, and the app uses them to say beforehand what it will do.

const AUTO_RECHARGE_INTERVAL_MS = 24 * 60 * 60_000;

type OpenTopUps = Pick<TopUp, 'kind' | 'channel'>[];
type PassFacts = Pick<Card, 'passExpiry' | 'queuedPass'>;
type MonthlyBudget = Pick<
  AutoRechargeRule,
  'topUpCents' | 'monthlyLimitCents' | 'chargedThisMonthCents'
>;

/** When the next charge happens. Every kind but `notDue` has the balance below the threshold. */
export type AutoRechargeTiming =
  | { kind: 'notDue' | 'immediate' | 'afterPendingTopUp' | 'nextMonth' }
  | { kind: 'afterInterval'; dueAt: string };

/** Whether one more charge would exceed the monthly limit. */
export function isMonthlyLimitReached(rule: MonthlyBudget): boolean {
  return rule.chargedThisMonthCents + rule.topUpCents > (rule.monthlyLimitCents ?? Infinity);
}

export function getAutoRechargeTiming(
  card: Pick<Card, 'walletBalanceCents' | 'openWalletCents'>,
  openTopUps: OpenTopUps,
  rule: MonthlyBudget & Pick<AutoRechargeRule, 'thresholdCents' | 'lastTriggeredAt'>,
  limits: AmountLimits,
  now: Date,
): AutoRechargeTiming {
  if (card.walletBalanceCents >= rule.thresholdCents) return { kind: 'notDue' };
  if (isMonthlyLimitReached(rule)) return { kind: 'nextMonth' };

  // The balance leaves pending amounts out, so an unused card would otherwise be charged daily.
  const hasOpenCharge = openTopUps.some(
    ({ kind, channel }) => kind === 'wallet' && channel === 'auto',
  );
  const exceedsBalanceCap = rule.topUpCents > getRemainingCapacityCents(card, limits);
  if (hasOpenCharge || exceedsBalanceCap) return { kind: 'afterPendingTopUp' };

  const dueAtMs = rule.lastTriggeredAt
    ? Date.parse(rule.lastTriggeredAt) + AUTO_RECHARGE_INTERVAL_MS
    : 0;
  return dueAtMs > now.getTime()
    ? { kind: 'afterInterval', dueAt: new Date(dueAtMs).toISOString() }
    : { kind: 'immediate' };
}

/** Whether a pass is queued on the card, or is on its way to it. */
export function hasUpcomingPass(card: PassFacts, openTopUps: OpenTopUps): boolean {
  return card.queuedPass !== null || openTopUps.some(({ kind }) => kind === 'pass');
}

export function isPassRenewalDue(
  card: PassFacts,
  openTopUps: OpenTopUps,
  today: CalendarDate,
): boolean {
  if (card.passExpiry === null || hasUpcomingPass(card, openTopUps)) return false;
  return countDaysBetween(today, card.passExpiry) <= PASS_ENDING_DAYS;
}
