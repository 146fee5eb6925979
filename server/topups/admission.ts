import { hasUpcomingPass } from '../../domain/automaticCharges';
import { countDaysBetween } from '../../domain/calendarDate';
import type { ErrorCode } from '../../domain/errors';
import type { CardFacts } from '../../domain/schemas/cards';
import type { PassProduct, PassQuote } from '../../domain/schemas/config';
import type { AmountLimits } from '../../domain/topUpRules';
import { checkPassEligibility, checkPassStart, checkWalletTopUp } from '../../domain/topUpRules';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { isOpenTopUp, matchAny } from '../db/expressions';
import type { TopUpRow } from '../db/tables/topUps';
import type { PassPeriod } from '../gateways/cardSystem';
import type { PassFields } from './insertTopUp';

// The checks that decide whether a card admits a new top-up, manual or automatic.

export type OpenTopUp = Pick<TopUpRow, 'kind' | 'channel' | 'state' | 'amountCents'>;

export interface PassOffer {
  product: PassProduct;
  period: PassPeriod;
}

/**
 * Lists the open top-ups of all accounts. Call it after `lockCard`, as a separate statement: one
 * that locks and sums would read the snapshot taken before it waited for the lock.
 */
export function listOpenTopUps(
  db: Database,
  ...cardNumbers: string[]
): Promise<(OpenTopUp & { cardNumber: string })[]> {
  return db
    .selectFrom('topUps')
    .select(['cardNumber', 'kind', 'channel', 'state', 'amountCents'])
    .where('cardNumber', '=', matchAny(cardNumbers))
    .where(isOpenTopUp)
    .execute();
}

export function sumWalletCents(openTopUps: OpenTopUp[]): number {
  return openTopUps
    .filter((topUp) => topUp.kind === 'wallet')
    .reduce((sum, topUp) => sum + topUp.amountCents, 0);
}

export function checkWalletAdmission(
  { walletBalanceCents }: CardFacts,
  openTopUps: OpenTopUp[],
  amountCents: number,
  limits: AmountLimits,
): ErrorCode | null {
  const openWalletCents = sumWalletCents(openTopUps);
  return checkWalletTopUp({ walletBalanceCents, openWalletCents }, amountCents, limits);
}

export function checkPassAdmission(
  facts: CardFacts,
  openTopUps: OpenTopUp[],
  { product, period }: PassOffer,
): ErrorCode | null {
  const eligibilityError = checkPassEligibility(facts, product);
  if (eligibilityError) return eligibilityError;
  if (hasUpcomingPass(facts, openTopUps)) return 'pass_already_queued';
  return checkPassStart(facts.cardExpiry, period.startDate);
}

/** Reads the current price and dates from the card system. null if the product is not on sale. */
export async function fetchPassOffer(
  context: ServerContext,
  cardNumber: string,
  passProductId: string | null | undefined,
): Promise<PassOffer | null> {
  const products = await context.catalog.fetchProducts();
  const product = products.find(({ id }) => id === passProductId);
  if (!product) return null;
  const period = await context.cardSystem.quotePass(cardNumber, product.id);
  return period && { product, period };
}

export function toPassFields({ product, period }: PassOffer): PassFields {
  return {
    passProductId: product.id,
    passName: product.name,
    passStartDate: period.startDate,
    passEndDate: period.endDate,
  };
}

export function toPassQuote(facts: CardFacts, { product, period }: PassOffer): PassQuote {
  const daysAtRisk = Math.max(0, countDaysBetween(facts.cardExpiry, period.endDate));
  return { ...period, priceCents: product.priceCents, daysAtRisk };
}
