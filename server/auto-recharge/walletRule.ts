import { checkWalletAmount } from '../../domain/topUpRules';
import type { CardEvaluation } from '../cards/evaluation';
import type { ChargeRuleRow } from '../db/tables/cards';
import { addDuration, HOUR_MS } from '../time';
import { checkWalletAdmission } from '../topups/admission';
import { updateMonthlyLimitStatus } from './monthlyLimit';
import type { RuleDecision } from './ruleDecision';

const MIN_CHARGE_INTERVAL_MS = 24 * HOUR_MS;

export async function evaluateWalletRule(
  evaluation: CardEvaluation,
  rule: ChargeRuleRow,
): Promise<RuleDecision> {
  const { card, openTopUps, config, now } = evaluation;
  if (checkWalletAmount(rule.amountCents, config)) {
    return { action: 'pause', reason: 'amount_not_allowed' };
  }
  const { isLimitReached } = await updateMonthlyLimitStatus(evaluation, rule);
  const isBelowThreshold = card.facts.walletBalanceCents < rule.thresholdCents;
  // The balance leaves pending amounts out, so an unused card would otherwise be charged daily.
  const hasOpenCharge = openTopUps.some(
    ({ channel, kind }) => channel === 'auto' && kind === 'wallet',
  );
  const isTooSoon =
    card.lastAutoRechargeAt !== null &&
    now < addDuration(card.lastAutoRechargeAt, MIN_CHARGE_INTERVAL_MS);
  const isOverCap = checkWalletAdmission(card.facts, openTopUps, rule.amountCents, config) !== null;

  const isBlocked = isLimitReached || hasOpenCharge || isTooSoon || isOverCap;
  return { action: isBelowThreshold && !isBlocked ? 'charge' : 'wait' };
}
