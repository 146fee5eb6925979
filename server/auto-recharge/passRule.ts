import { isPassRenewalDue } from '../../domain/automaticCharges';
import type { CardEvaluation } from '../cards/evaluation';
import type { ServerContext } from '../context';
import { matchAny } from '../db/expressions';
import type { ChargeRuleRow } from '../db/tables/cards';
import { getOperatorDate } from '../operator/operatorDate';
import type { PassOffer } from '../topups/admission';
import { checkPassAdmission, fetchPassOffer } from '../topups/admission';
import type { RuleDecision } from './ruleDecision';

/** By `getOfferKey`. null means that the product is no longer on sale. */
export type RenewalOffers = Map<string, PassOffer | null>;

function getOfferKey(rule: Pick<ChargeRuleRow, 'cardNumber' | 'passProductId'>): string {
  return `${rule.cardNumber}:${rule.passProductId}`;
}

/** Quotes the renewals that are due. It runs first, as no external call holds a card lock. */
export async function fetchRenewalOffers(
  context: ServerContext,
  cardNumbers: string[],
): Promise<RenewalOffers> {
  const rules = await context.db
    .selectFrom('chargeRules')
    .innerJoin('cards', 'cards.number', 'chargeRules.cardNumber')
    .select(['cardNumber', 'passProductId', 'facts'])
    .where('cardNumber', '=', matchAny(cardNumbers))
    .where((eb) => eb.and({ kind: 'pass', isEnabled: true }))
    .orderBy('cardNumber')
    .execute();
  const today = await getOperatorDate(context);

  const offers: RenewalOffers = new Map();
  for (const rule of rules.filter(({ facts }) => isPassRenewalDue(facts, [], today))) {
    const offer = await fetchPassOffer(context, rule.cardNumber, rule.passProductId);
    offers.set(getOfferKey(rule), offer);
  }
  return offers;
}

/** A period is charged once. An unpaid attempt is repeated only after the rule is saved again. */
async function isPeriodAttempted(
  { trx, card }: CardEvaluation,
  rule: ChargeRuleRow,
): Promise<boolean> {
  const attempt = await trx
    .selectFrom('topUps')
    .select('id')
    .where('cardNumber', '=', card.number)
    .where('renewedPassExpiry', '=', card.facts.passExpiry)
    .where((eb) => eb.or([eb('capturedCents', '>', 0), eb('createdAt', '>=', rule.savedAt)]))
    .executeTakeFirst();
  return attempt !== undefined;
}

export async function evaluatePassRule(
  evaluation: CardEvaluation,
  rule: ChargeRuleRow,
  offers: RenewalOffers,
): Promise<RuleDecision> {
  const { card, openTopUps, today } = evaluation;
  const passOffer = offers.get(getOfferKey(rule));
  const isDue = isPassRenewalDue(card.facts, openTopUps, today);
  if (!isDue || passOffer === undefined) return { action: 'wait' };

  // The renewal of this period ended without a pass, so the rule must not keep showing as active.
  if (await isPeriodAttempted(evaluation, rule)) {
    return { action: 'pause', reason: 'renewal_cancelled' };
  }
  if (passOffer === null || checkPassAdmission(card.facts, openTopUps, passOffer)) {
    return { action: 'pause', reason: 'not_eligible' };
  }
  if (passOffer.product.priceCents !== rule.amountCents) {
    return { action: 'pause', reason: 'price_changed' };
  }
  return { action: 'charge', passOffer };
}
