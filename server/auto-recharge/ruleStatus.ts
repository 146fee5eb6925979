import type { PauseReason, RuleStatus } from '../../domain/schemas/chargeRules';
import type { TopUpKind } from '../../domain/schemas/topUps';
import type { ChargeRuleRow } from '../db/tables/cards';

export type RuleSummary = Pick<ChargeRuleRow, 'linkId' | 'kind' | 'isEnabled' | 'pauseReason'> & {
  limitReachedUntil: Date | string | null;
};

interface RuleViewer {
  linkId: string;
  isSuspended: boolean;
  now: Date;
}

function getPauseReason(rule: RuleSummary, { isSuspended, now }: RuleViewer): PauseReason | null {
  if (!rule.isEnabled) return rule.pauseReason;
  if (isSuspended) return 'service_suspended';
  const isLimitReached = rule.limitReachedUntil !== null && new Date(rule.limitReachedUntil) > now;
  return isLimitReached ? 'monthly_limit_reached' : null;
}

/** Returns the status that the account of `viewer.linkId` sees. A rule that cannot fire is paused. */
export function getRuleStatus(
  rules: RuleSummary[],
  kind: TopUpKind,
  viewer: RuleViewer,
): RuleStatus {
  const ownRule = rules.find((rule) => rule.kind === kind && rule.linkId === viewer.linkId);
  const isEnabledByOtherAccount = rules.some(
    (rule) => rule.kind === kind && rule.isEnabled && rule !== ownRule,
  );
  const pauseReason = ownRule ? getPauseReason(ownRule, viewer) : null;
  if (pauseReason) return { status: 'paused', pauseReason, isEnabledByOtherAccount };
  return { status: ownRule?.isEnabled ? 'active' : 'off', pauseReason, isEnabledByOtherAccount };
}

/** Whether the rule runs now, or will run again when its lost card is found. */
export function isEnabledOrResumable(rule: RuleSummary): boolean {
  return rule.isEnabled || rule.pauseReason === 'card_lost';
}
