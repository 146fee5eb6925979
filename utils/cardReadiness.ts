import { hasUpcomingPass } from '../domain/automaticCharges';
import { countDaysBetween, type CalendarDate } from '../domain/calendarDate';
import { EXPIRY_WARNING_DAYS, PASS_ENDING_DAYS } from '../domain/limits';
import type { Card } from '../domain/schemas/cards';
import type { RuleStatus } from '../domain/schemas/chargeRules';
import type { OperatorConfig } from '../domain/schemas/config';

/** A balance that doesn't cover a journey there and back is low. */
const ROUND_TRIP_RIDE_COUNT = 2;

/** Most urgent first. */
const ATTENTION_REASONS = [
  'noRides',
  'passEnding',
  'autoRechargePaused',
  'passRenewalPaused',
  'lowBalance',
  'unusable',
  'cardExpiring',
] as const;

export type AttentionReason = (typeof ATTENTION_REASONS)[number];
type AttentionItem = { card: Card; reason: AttentionReason };
export type BalanceLevel = 'sufficient' | 'low' | 'insufficient';
export type RideContext = Pick<OperatorConfig, 'fareCentsByProfile'> & { today: CalendarDate };

/** Returns null for a profile that rides free or has no published fare. */
export function countRides(card: Card, { fareCentsByProfile }: RideContext): number | null {
  const fareCents = fareCentsByProfile[card.profileCode];
  return fareCents ? Math.max(0, Math.floor(card.walletBalanceCents / fareCents)) : null;
}

export function hasValidPass(card: Card, { today }: RideContext): boolean {
  const lastValidDate = card.queuedPass?.endDate ?? card.passExpiry;
  return lastValidDate !== null && lastValidDate >= today;
}

/** A card with a valid pass rides without using its balance, which then matters only if negative. */
export function getBalanceLevel(card: Card, context: RideContext): BalanceLevel {
  const rideCount = hasValidPass(card, context) ? null : countRides(card, context);
  if (card.walletBalanceCents < 0 || rideCount === 0) return 'insufficient';
  const isBelowAlert = card.walletBalanceCents < (card.lowBalanceAlertCents ?? 0);
  return isBelowAlert || (rideCount ?? Infinity) < ROUND_TRIP_RIDE_COUNT ? 'low' : 'sufficient';
}

/** Returns each card that needs the rider to act, with its most urgent reason, most urgent first. */
export function findAttentionItems(cards: Card[], context: RideContext): AttentionItem[] {
  return cards
    .filter((card) => card.lostAt === null)
    .flatMap((card) => {
      const applicableReasons = checkReasons(card, context);
      const reason = ATTENTION_REASONS.find((candidate) => applicableReasons[candidate]);
      return reason ? [{ card, reason }] : [];
    })
    .sort((a, b) => ATTENTION_REASONS.indexOf(a.reason) - ATTENTION_REASONS.indexOf(b.reason));
}

/** A problem that a pending top-up or an automatic rule will solve needs no action. */
function checkReasons(card: Card, context: RideContext): Partial<Record<AttentionReason, boolean>> {
  if (card.status !== 'active') return { unusable: true };

  const balanceLevel = card.pendingTopUps.length > 0 ? null : getBalanceLevel(card, context);
  const isRenewalArranged =
    hasUpcomingPass(card, card.pendingTopUps) || isAutomated(card.passRenewal);
  return {
    noRides: balanceLevel === 'insufficient',
    lowBalance: balanceLevel === 'low' && !isAutomated(card.autoRecharge),
    passEnding: isWithinDays(card.passExpiry, PASS_ENDING_DAYS, context) && !isRenewalArranged,
    autoRechargePaused: card.autoRecharge.status === 'paused',
    passRenewalPaused: card.passRenewal.status === 'paused',
    cardExpiring: isWithinDays(card.cardExpiry, EXPIRY_WARNING_DAYS, context),
  };
}

function isAutomated(rule: RuleStatus): boolean {
  return rule.status === 'active' || rule.isEnabledByOtherAccount;
}

function isWithinDays(
  date: CalendarDate | null,
  dayCount: number,
  { today }: RideContext,
): boolean {
  return date !== null && date >= today && countDaysBetween(today, date) <= dayCount;
}
