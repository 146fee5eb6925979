import type { PauseReason } from '../../domain/schemas/chargeRules';
import type { FailureReason } from '../../domain/schemas/topUps';
import { lockCard } from '../cards/cardRows';
import type { Database } from '../db/database';
import type { ChargeRuleRow } from '../db/tables/cards';
import type { TopUpRow } from '../db/tables/topUps';
import { createNotice } from '../notices/createNotice';
import type { NoticeContent } from '../notices/noticeContent';
import { cancelUnpaidTopUps } from '../topups/schedule';
import { listRules } from './ruleQueries';
import { isEnabledOrResumable } from './ruleStatus';

const PAUSE_REASON_BY_FAILURE: Partial<Record<FailureReason, PauseReason>> = {
  payment_declined: 'payment_declined',
  authentication_required: 'authentication_required',
  not_collected: 'not_collected',
  order_refused: 'order_refused',
  card_blocked: 'card_not_active',
};

export function notifyRulePayer(
  trx: Database,
  { userId, linkId }: ChargeRuleRow,
  content: NoticeContent,
  now: Date,
  eventKey?: string,
): Promise<void> {
  return createNotice(trx, { userId, linkId, content, eventKey }, now);
}

/** Cancels the charge that a rule has started, unless it is already paid. */
export function cancelUnpaidCharge(trx: Database, rule: ChargeRuleRow, now: Date): Promise<void> {
  const { cardNumber, linkId, kind } = rule;
  return cancelUnpaidTopUps(trx, { cardNumber, linkId, kind, channel: 'auto' }, now);
}

/** Requires the card lock. A null `pauseReason` switches the rule off. */
export async function disableRule(
  trx: Database,
  rule: ChargeRuleRow,
  pauseReason: PauseReason | null,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('chargeRules')
    .set({ isEnabled: false, pauseReason })
    .where('id', '=', rule.id)
    .execute();
  await cancelUnpaidCharge(trx, rule, now);
}

/** Requires the card lock. */
export async function pauseRule(
  trx: Database,
  rule: ChargeRuleRow,
  reason: PauseReason,
  now: Date,
): Promise<void> {
  await disableRule(trx, rule, reason, now);
  await notifyRulePayer(trx, rule, { kind: 'rule_paused', ruleKind: rule.kind, reason }, now);
}

/** Requires the card lock. */
export async function pauseRuleOfFailedTopUp(
  trx: Database,
  topUp: TopUpRow,
  now: Date,
): Promise<void> {
  const reason = topUp.failureReason && PAUSE_REASON_BY_FAILURE[topUp.failureReason];
  if (!reason) return;
  const rules = await listRules(trx, topUp.cardNumber);
  const rule = rules.find(({ linkId, kind }) => linkId === topUp.linkId && kind === topUp.kind);
  if (rule && isEnabledOrResumable(rule)) await pauseRule(trx, rule, reason, now);
}

export async function pauseRulesUsingPaymentMethod(
  trx: Database,
  paymentMethodId: string,
  reason: PauseReason,
  now: Date,
): Promise<void> {
  const affectedCards = await trx
    .selectFrom('chargeRules')
    .select('cardNumber')
    .distinct()
    .where('paymentMethodId', '=', paymentMethodId)
    .orderBy('cardNumber')
    .execute();
  for (const { cardNumber } of affectedCards) await lockCard(trx, cardNumber);

  const rules = await trx
    .selectFrom('chargeRules')
    .selectAll()
    .where('paymentMethodId', '=', paymentMethodId)
    .orderBy('cardNumber')
    .orderBy('kind')
    .execute();
  for (const rule of rules.filter(isEnabledOrResumable)) await pauseRule(trx, rule, reason, now);
}

/** Requires the card lock. No rule can be enabled on a lost card, so none conflicts with these. */
export async function resumeRulesOfFoundCard(
  trx: Database,
  cardNumber: string,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('chargeRules')
    .set({ isEnabled: true, pauseReason: null, savedAt: now })
    .where('cardNumber', '=', cardNumber)
    .where('pauseReason', '=', 'card_lost')
    .execute();
}
