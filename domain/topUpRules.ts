import type { CalendarDate } from './calendarDate';
import type { ErrorCode } from './errors';
import { CENTS_PER_EURO } from './limits';
import type { Card, CardStatus } from './schemas/cards';
import type { OperatorConfig, PassProduct } from './schemas/config';
import type { TopUpState } from './schemas/topUps';

// Each check returns the code of the first violated rule, or null.

export type AmountLimits = Pick<
  OperatorConfig,
  'minTopUpCents' | 'maxTopUpCents' | 'maxBalanceCents'
>;

export const OPEN_STATES: readonly TopUpState[] = ['pending_payment', 'paid', 'pending_card'];

const ERROR_BY_CARD_STATUS: Record<CardStatus, ErrorCode | null> = {
  active: null,
  blocked: 'card_blocked',
  expired: 'card_expired',
  unknown: 'card_unknown',
};

export function checkCardActive(status: CardStatus): ErrorCode | null {
  return ERROR_BY_CARD_STATUS[status];
}

export function isCardUsable({ status, lostAt }: Pick<Card, 'status' | 'lostAt'>): boolean {
  return status === 'active' && lostAt === null;
}

export function checkWalletAmount(amountCents: number, limits: AmountLimits): ErrorCode | null {
  if (amountCents % CENTS_PER_EURO !== 0) return 'amount_not_whole';
  if (amountCents < limits.minTopUpCents) return 'amount_below_minimum';
  if (amountCents > limits.maxTopUpCents) return 'amount_above_maximum';
  return null;
}

type WalletFacts = Pick<Card, 'walletBalanceCents' | 'openWalletCents'>;

/** Returns how many more cents fit under the balance cap, counting every open wallet top-up. */
export function getRemainingCapacityCents(card: WalletFacts, limits: AmountLimits): number {
  return limits.maxBalanceCents - card.walletBalanceCents - card.openWalletCents;
}

export function checkWalletTopUp(
  card: WalletFacts,
  amountCents: number,
  limits: AmountLimits,
): ErrorCode | null {
  const amountError = checkWalletAmount(amountCents, limits);
  if (amountError) return amountError;
  return amountCents > getRemainingCapacityCents(card, limits) ? 'balance_cap_exceeded' : null;
}

export function checkPassEligibility(
  card: Pick<Card, 'isPersonalised' | 'profileCode'>,
  product: Pick<PassProduct, 'allowedProfiles'>,
): ErrorCode | null {
  if (!card.isPersonalised) return 'pass_requires_personalised_card';
  return product.allowedProfiles.includes(card.profileCode) ? null : 'pass_profile_not_allowed';
}

export function checkPassStart(
  cardExpiry: CalendarDate,
  startDate: CalendarDate,
): ErrorCode | null {
  return cardExpiry > startDate ? null : 'pass_starts_after_card_expiry';
}

export function checkAutoRecharge(
  rule: { thresholdCents: number; topUpCents: number; monthlyLimitCents?: number | null },
  limits: AmountLimits,
): ErrorCode | null {
  const amountError = checkWalletAmount(rule.topUpCents, limits);
  if (amountError) return amountError;
  if (rule.thresholdCents >= limits.maxBalanceCents - rule.topUpCents) return 'threshold_too_high';
  if ((rule.monthlyLimitCents ?? Infinity) < rule.topUpCents) return 'monthly_limit_too_low';
  return null;
}
