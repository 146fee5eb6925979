import type { CalendarDate } from '../../domain/calendarDate';
import type { LinkRole } from '../../domain/schemas/cards';
import type { PauseReason } from '../../domain/schemas/chargeRules';
import type { FailureReason, TopUpKind } from '../../domain/schemas/topUps';

/** `passName` is null for a wallet top-up. */
export interface TopUpSummary {
  amountCents: number;
  passName: string | null;
  isAutomatic: boolean;
}

/** The stored facts of a notice. Its text is rendered on reading, in the account's language. */
export type NoticeContent =
  | ({ kind: 'auto_charge_made' } & TopUpSummary)
  | ({ kind: 'top_up_applied' } & TopUpSummary)
  | ({ kind: 'top_up_uncollected' } & TopUpSummary)
  | ({ kind: 'top_up_refunded'; reason: FailureReason } & TopUpSummary)
  | { kind: 'rule_paused'; ruleKind: TopUpKind; reason: PauseReason }
  | { kind: 'rule_replaced'; ruleKind: TopUpKind }
  | { kind: 'monthly_limit_reached'; limitCents: number }
  | { kind: 'low_balance'; balanceCents: number }
  | { kind: 'pass_ending'; passName: string; endDate: CalendarDate }
  | { kind: 'card_expiring'; expiryDate: CalendarDate }
  | { kind: 'payment_method_expiring'; brand: string; last4: string; expiryDate: CalendarDate }
  | { kind: 'role_changed'; role: Exclude<LinkRole, 'requested'> }
  | { kind: 'card_linked_by_other' }
  | { kind: 'access_requested' }
  | { kind: 'link_removed' }
  | { kind: 'card_lost' }
  | { kind: 'card_found' }
  | { kind: 'operator_message' };
