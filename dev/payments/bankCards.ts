export const METHOD_BEHAVIORS = ['approve', 'decline', 'authenticate'] as const;

/** How the bank answers a charge of a saved method. */
export type MethodBehavior = (typeof METHOD_BEHAVIORS)[number];

interface BankCard {
  network: 'Visa' | 'Mastercard';
  last4: string;
  monthsUntilExpiry: number;
  behavior: MethodBehavior;
}

/** Each of them pays on the checkout page. They differ once they are saved. */
export const BANK_CARDS = {
  visa: { network: 'Visa', last4: '4242', monthsUntilExpiry: 48, behavior: 'approve' },
  mastercard: { network: 'Mastercard', last4: '4444', monthsUntilExpiry: 36, behavior: 'approve' },
  expiring: { network: 'Visa', last4: '0069', monthsUntilExpiry: 1, behavior: 'approve' },
  declines_later: { network: 'Visa', last4: '0341', monthsUntilExpiry: 48, behavior: 'decline' },
  authenticates_later: {
    network: 'Visa',
    last4: '3184',
    monthsUntilExpiry: 48,
    behavior: 'authenticate',
  },
} satisfies Record<string, BankCard>;

export type BankCardId = keyof typeof BANK_CARDS;
export const BANK_CARD_IDS = Object.keys(BANK_CARDS) as BankCardId[];

/** In the field names of the gateway's API. */
export interface CardDetails {
  card_network: string;
  last4: string;
  card_exp_month: string;
  card_exp_year: string;
}

export function getCardDetails(bankCardId: BankCardId, now: Date): CardDetails {
  const { network, last4, monthsUntilExpiry } = BANK_CARDS[bankCardId];
  const expiry = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsUntilExpiry));
  return {
    card_network: network,
    last4,
    card_exp_month: expiry.toISOString().slice(5, 7),
    card_exp_year: expiry.toISOString().slice(0, 4),
  };
}

export function hasCardExpired(card: CardDetails, now: Date): boolean {
  return `${card.card_exp_year}-${card.card_exp_month}` < now.toISOString().slice(0, 7);
}
