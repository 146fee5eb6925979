import type { Card } from '../domain/schemas/cards';
import type { PassProduct } from '../domain/schemas/config';
import type { TopUp, TopUpRequest } from '../domain/schemas/topUps';
import { checkWalletTopUp, type AmountLimits } from '../domain/topUpRules';
import { formatAmountInput, getPresetAmountsCents } from './amountInput';
import { getTopUpTitle } from './topUpText';

export const TOP_UP_STEPS = ['item', 'channel', 'review'] as const;
export type TopUpStep = (typeof TOP_UP_STEPS)[number];

const SUGGESTED_AMOUNT_CENTS = 1000;

/** What the rider has entered in the Top Up steps. */
export interface TopUpDraft extends Pick<TopUpRequest, 'kind' | 'channel'> {
  step: TopUpStep;
  amountText: string;
  /** Whether `amountText` was typed, as opposed to set by a chip. */
  isCustomAmount: boolean;
  pass: Pick<PassProduct, 'id' | 'name'> | null;
  /** null selects the gateway's page, and undefined the account's default method. */
  paymentMethodId?: string | null;
  savePaymentMethod: boolean;
}

export interface DraftSource {
  isPassPreferred: boolean;
  /** Starts on the review, with the card's last amount. */
  isRepeat: boolean;
  /** Starts on the review, with the contents of this failed top-up. */
  retriedTopUp?: TopUp;
}

export function createTopUpDraft(
  card: Card,
  limits: AmountLimits,
  { isPassPreferred, isRepeat, retriedTopUp }: DraftSource,
): TopUpDraft {
  const pass = retriedTopUp?.passProductId
    ? { id: retriedTopUp.passProductId, name: getTopUpTitle(retriedTopUp) }
    : null;
  const retriedCents = retriedTopUp?.kind === 'wallet' ? retriedTopUp.amountCents : null;
  const requestedCents = isRepeat ? card.lastTopUpCents : retriedCents;
  const amountCents = requestedCents ?? getSuggestedAmountCents(card, limits);
  const isComplete =
    pass !== null || (requestedCents !== null && !checkWalletTopUp(card, requestedCents, limits));

  return {
    step: isComplete ? 'review' : 'item',
    kind: pass || (isPassPreferred && card.isPersonalised) ? 'pass' : 'wallet',
    amountText: formatAmountInput(amountCents),
    isCustomAmount: !getPresetAmountsCents(limits).includes(amountCents),
    pass,
    channel: retriedTopUp?.channel === 'nfc' ? 'nfc' : 'online',
    // The default method may be the one that was just declined.
    paymentMethodId: retriedTopUp ? null : undefined,
    savePaymentMethod: false,
  };
}

function getSuggestedAmountCents(card: Card, limits: AmountLimits): number {
  const preferredCents = card.lastTopUpCents ?? SUGGESTED_AMOUNT_CENTS;
  return checkWalletTopUp(card, preferredCents, limits) ? limits.minTopUpCents : preferredCents;
}
