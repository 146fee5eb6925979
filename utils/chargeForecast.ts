import { countDaysBetween, type CalendarDate } from '../domain/calendarDate';
import { PASS_ENDING_DAYS } from '../domain/limits';
import type { Card } from '../domain/schemas/cards';
import type { AutoRechargeRule } from '../domain/schemas/chargeRules';
import { getRemainingCapacityCents, type AmountLimits } from '../domain/topUpRules';

const AUTO_RECHARGE_INTERVAL_MS = 24 * 60 * 60_000;

/** `deferred`: the balance is below the threshold, but a safeguard holds the charge back for now. */
export type AutoRechargeForecast = 'notDue' | 'deferred' | 'immediate';

/** Predicts what the server does when `rule` is saved as enabled. */
export function forecastAutoRecharge(
  card: Card,
  rule: AutoRechargeRule,
  limits: AmountLimits,
  serverTime: string,
): AutoRechargeForecast {
  if (!canBeCharged(card) || card.walletBalanceCents >= rule.thresholdCents) return 'notDue';

  const hasOpenAutoTopUp = card.pendingTopUps.some(
    ({ kind, channel }) => kind === 'wallet' && channel === 'auto',
  );
  const hasFiredRecently =
    rule.lastTriggeredAt !== null &&
    Date.parse(serverTime) - Date.parse(rule.lastTriggeredAt) < AUTO_RECHARGE_INTERVAL_MS;
  const exceedsMonthlyLimit =
    rule.chargedThisMonthCents + rule.topUpCents > (rule.monthlyLimitCents ?? Infinity);
  const exceedsBalanceCap = rule.topUpCents > getRemainingCapacityCents(card, limits);
  return hasOpenAutoTopUp || hasFiredRecently || exceedsMonthlyLimit || exceedsBalanceCap
    ? 'deferred'
    : 'immediate';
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
