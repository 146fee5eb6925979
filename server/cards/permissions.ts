import { isEnabledOrResumable, type RuleSummary } from '../auto-recharge/ruleStatus';
import type { CardLinkRow } from '../db/tables/cards';
import { ApiError } from '../http/apiError';

type Link = Pick<CardLinkRow, 'id' | 'role'>;

/** The holder, the payer of a rule that runs or that the loss paused, and whoever reported it. */
export function canReportLost(
  link: Link,
  lostByLinkId: string | null,
  rules: RuleSummary[],
): boolean {
  const isRulePayer = rules.some((rule) => rule.linkId === link.id && isEnabledOrResumable(rule));
  return link.role === 'holder' || link.id === lostByLinkId || isRulePayer;
}

export function assertHolder(link: Link): void {
  if (link.role !== 'holder') throw new ApiError('holder_only');
}
