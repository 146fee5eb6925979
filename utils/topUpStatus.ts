import type { TopUp } from '../domain/schemas/topUps';

/** A top-up's state as the rider sees it, which is finer than `TopUp.state`. */
export type TopUpStatus =
  | 'awaitingPayment'
  | 'sending'
  | 'awaitingTap'
  | 'verifying'
  | 'awaitingBus'
  | 'cancelling'
  | 'applied'
  | 'cancelled'
  | 'failed'
  | 'refunding'
  | 'refunded';

export function wasCharged({ paidAt, amountCents }: TopUp): boolean {
  return paidAt !== null && amountCents > 0;
}

export function getTopUpStatus(topUp: TopUp): TopUpStatus {
  const { state } = topUp;
  if (state === 'applied') return 'applied';
  if (state === 'failed' || state === 'refunded') {
    if (wasCharged(topUp)) return state === 'failed' ? 'refunding' : 'refunded';
    return topUp.failureReason === 'cancelled' ? 'cancelled' : 'failed';
  }
  if (topUp.isInDoubt) return 'verifying';
  if (topUp.cancelRequestedAt) return 'cancelling';
  if (state === 'pending_payment') return 'awaitingPayment';
  if (state === 'pending_card') return 'awaitingBus';
  return topUp.channel === 'nfc' ? 'awaitingTap' : 'sending';
}
