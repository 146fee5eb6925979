import { randomUUID } from 'node:crypto';
import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { PauseReason } from '../../domain/schemas/chargeRules';
import { updateCard } from '../cards/cardRows';
import type { CardEvaluation } from '../cards/evaluation';
import type { PaymentMethodRow } from '../db/tables/accounts';
import type { ChargeRuleRow } from '../db/tables/cards';
import type { TopUpRow } from '../db/tables/topUps';
import { toPassFields, type PassOffer } from '../topups/admission';
import { findPaymentMethod } from '../topups/chargeableMethod';
import { insertTopUp } from '../topups/insertTopUp';
import { evaluatePassRule, type RenewalOffers } from './passRule';
import { pauseRule } from './pauseRules';
import type { RuleDecision } from './ruleDecision';
import { isAutoChargeSuspended } from './ruleQueries';
import { evaluateWalletRule } from './walletRule';

function checkPreconditions(
  { card, today }: CardEvaluation,
  rule: ChargeRuleRow,
  method: PaymentMethodRow | undefined,
): PauseReason | null {
  if (card.facts.status !== 'active') return 'card_not_active';
  if (rule.amountCents === 0) return null;
  if (!method) return 'payment_method_removed';
  return isPaymentMethodExpired(method, today) ? 'payment_method_expired' : null;
}

async function evaluateRule(
  evaluation: CardEvaluation,
  rule: ChargeRuleRow,
  method: PaymentMethodRow | undefined,
  offers: RenewalOffers,
): Promise<RuleDecision> {
  const reason = checkPreconditions(evaluation, rule, method);
  if (reason) return { action: 'pause', reason };
  return rule.kind === 'wallet'
    ? evaluateWalletRule(evaluation, rule)
    : evaluatePassRule(evaluation, rule, offers);
}

async function createAutomaticTopUp(
  { trx, card, now }: CardEvaluation,
  { userId, linkId, cardNumber, kind, amountCents }: ChargeRuleRow,
  method: PaymentMethodRow | undefined,
  passOffer: PassOffer | undefined,
): Promise<TopUpRow | undefined> {
  const { language } = await trx
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (kind === 'wallet') await updateCard(trx, cardNumber, { lastAutoRechargeAt: now });

  const gatewayMethodId = method?.gatewayMethodId ?? null;
  const topUp = {
    userId,
    linkId,
    cardNumber,
    kind,
    amountCents,
    channel: 'auto' as const,
    idempotencyKey: randomUUID(),
    requestHash: '',
    paymentOptions: { language, gatewayMethodId, returnUrl: null, shouldSaveMethod: false },
    ...(passOffer && { ...toPassFields(passOffer), renewedPassExpiry: card.facts.passExpiry }),
  };
  return insertTopUp(trx, topUp, now);
}

/** Pauses or fires each enabled rule of a card, and returns the top-ups that it created. */
export async function applyRules(
  evaluation: CardEvaluation,
  enabledRules: ChargeRuleRow[],
  offers: RenewalOffers,
): Promise<TopUpRow[]> {
  const { trx, now } = evaluation;
  const topUps: TopUpRow[] = [];
  for (const rule of enabledRules) {
    const method = await findPaymentMethod(trx, rule.userId, rule.paymentMethodId);
    const decision = await evaluateRule(evaluation, rule, method, offers);
    if (decision.action === 'pause') await pauseRule(trx, rule, decision.reason, now);
    if (decision.action === 'charge' && !(await isAutoChargeSuspended(trx))) {
      const topUp = await createAutomaticTopUp(evaluation, rule, method, decision.passOffer);
      if (topUp) topUps.push(topUp);
    }
  }
  return topUps;
}
