import { getAutoRechargeTiming, isMonthlyLimitReached } from '../../domain/automaticCharges';
import { checkWalletAmount } from '../../domain/topUpRules';
import type { CardEvaluation } from '../cards/evaluation';
import type { ChargeRuleRow } from '../db/tables/cards';
import { sumWalletCents } from '../topups/admission';
import { sumMonthlyCharges, updateMonthlyLimitStatus } from './monthlyLimit';
import type { RuleDecision } from './ruleDecision';

export async function evaluateWalletRule(
  evaluation: CardEvaluation,
  rule: ChargeRuleRow,
): Promise<RuleDecision> {
  const { trx, card, openTopUps, config, now } = evaluation;
  if (checkWalletAmount(rule.amountCents, config)) {
    return { action: 'pause', reason: 'amount_not_allowed' };
  }

  const hasLimit = rule.monthlyLimitCents !== null;
  const ruleFacts = {
    thresholdCents: rule.thresholdCents,
    topUpCents: rule.amountCents,
    monthlyLimitCents: rule.monthlyLimitCents,
    chargedThisMonthCents: hasLimit ? await sumMonthlyCharges(trx, rule, now, config.timeZone) : 0,
    lastTriggeredAt: card.lastAutoRechargeAt?.toISOString() ?? null,
  };
  await updateMonthlyLimitStatus(evaluation, rule, isMonthlyLimitReached(ruleFacts));

  const wallet = {
    walletBalanceCents: card.facts.walletBalanceCents,
    openWalletCents: sumWalletCents(openTopUps),
  };
  const timing = getAutoRechargeTiming(wallet, openTopUps, ruleFacts, config, now);
  return { action: timing.kind === 'immediate' ? 'charge' : 'wait' };
}
