import type { ErrorCode } from '../../domain/errors';
import type { CardFacts } from '../../domain/schemas/cards';
import type { AutoRechargeRequest, PassRenewalRequest } from '../../domain/schemas/chargeRules';
import { checkAutoRecharge, checkCardActive, checkPassEligibility } from '../../domain/topUpRules';
import { lockUser } from '../account/users';
import { lockLinkedCard, updateCard, type LinkedCard } from '../cards/cardRows';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';
import { ApiError, throwIfViolated } from '../http/apiError';
import { getOperatorDate } from '../operator/operatorDate';
import { assertChargeable, findPaymentMethod } from '../topups/chargeableMethod';
import { cancelUnpaidCharge, disableRule, notifyRulePayer } from './pauseRules';
import { listRules } from './ruleQueries';

type RuleFields = Pick<
  ChargeRuleRow,
  | 'kind'
  | 'isEnabled'
  | 'paymentMethodId'
  | 'amountCents'
  | 'thresholdCents'
  | 'monthlyLimitCents'
  | 'passProductId'
>;

/** A card has one enabled rule of each kind, and only the holder may replace another account's. */
async function replaceOtherRule(
  trx: Database,
  { link }: LinkedCard,
  rules: ChargeRuleRow[],
  now: Date,
): Promise<void> {
  const otherRule = rules.find((rule) => rule.isEnabled && rule.linkId !== link.id);
  if (!otherRule) return;
  if (link.role !== 'holder') throw new ApiError('rule_owned_by_other_account');
  await disableRule(trx, otherRule, null, now);
  await notifyRulePayer(trx, otherRule, { kind: 'rule_replaced', ruleKind: otherRule.kind }, now);
}

function authorizesSameCharge(fields: RuleFields, rule: ChargeRuleRow): boolean {
  return (
    fields.isEnabled &&
    fields.amountCents === rule.amountCents &&
    fields.paymentMethodId === rule.paymentMethodId &&
    fields.passProductId === rule.passProductId
  );
}

/** `checkRule` runs only when enabling, so that nothing can prevent switching a rule off. */
async function saveRule(
  context: ServerContext,
  userId: string,
  linkId: string,
  fields: RuleFields,
  checkRule: (facts: CardFacts) => ErrorCode | null,
): Promise<void> {
  const today = await getOperatorDate(context);
  await context.db.transaction().execute(async (trx) => {
    // Excludes a parallel removal of the payment method.
    await lockUser(trx, userId);
    const linkedCard = await lockLinkedCard(trx, userId, linkId);
    const { card, link } = linkedCard;
    const now = context.clock.now();
    const rules = (await listRules(trx, card.number)).filter(({ kind }) => kind === fields.kind);
    const method = await findPaymentMethod(trx, userId, fields.paymentMethodId);

    if (fields.isEnabled) {
      throwIfViolated(checkRule(card.facts) ?? checkCardActive(card.facts.status));
      if (card.lostAt) throw new ApiError('card_lost');
      if (fields.paymentMethodId) assertChargeable(method, today);
      else if (fields.amountCents > 0) throw new ApiError('payment_method_required');
      await replaceOtherRule(trx, linkedCard, rules, now);
      await updateCard(trx, card.number, { nextSyncAt: now });
    }

    const ownRule = rules.find((rule) => rule.linkId === link.id);
    if (ownRule && !authorizesSameCharge(fields, ownRule)) {
      await cancelUnpaidCharge(trx, ownRule, now);
    }
    const values = {
      ...fields,
      paymentMethodId: method?.id ?? null,
      pauseReason: null,
      limitReachedUntil: null,
      savedAt: now,
    };
    await trx
      .insertInto('chargeRules')
      .values({ ...values, userId, linkId, cardNumber: card.number })
      .onConflict((conflict) => conflict.columns(['linkId', 'kind']).doUpdateSet(values))
      .execute();
  });
}

export async function saveAutoRecharge(
  context: ServerContext,
  userId: string,
  linkId: string,
  request: AutoRechargeRequest,
): Promise<void> {
  const config = await context.catalog.getConfig();
  const fields: RuleFields = {
    kind: 'wallet',
    isEnabled: request.enabled,
    paymentMethodId: request.paymentMethodId ?? null,
    amountCents: request.topUpCents,
    thresholdCents: request.thresholdCents,
    monthlyLimitCents: request.monthlyLimitCents ?? null,
    passProductId: null,
  };
  await saveRule(context, userId, linkId, fields, () => checkAutoRecharge(request, config));
}

export async function savePassRenewal(
  context: ServerContext,
  userId: string,
  linkId: string,
  request: PassRenewalRequest,
): Promise<void> {
  const products = request.enabled ? await context.catalog.fetchProducts() : [];
  const product = products.find(({ id }) => id === request.passProductId);
  const fields: RuleFields = {
    kind: 'pass',
    isEnabled: request.enabled,
    paymentMethodId: request.paymentMethodId ?? null,
    amountCents: request.priceCents,
    thresholdCents: 0,
    monthlyLimitCents: null,
    passProductId: request.passProductId,
  };
  await saveRule(context, userId, linkId, fields, (facts) => {
    if (!product) return 'pass_unknown';
    const eligibilityError = checkPassEligibility(facts, product);
    if (eligibilityError) return eligibilityError;
    if (!facts.passExpiry) return 'pass_required';
    return product.priceCents === request.priceCents ? null : 'pass_price_changed';
  });
}
