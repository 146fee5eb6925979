import type { CalendarDate } from '../../domain/calendarDate';
import type { Overview, PaymentMethod } from '../../domain/schemas/account';
import type { Card } from '../../domain/schemas/cards';
import type { AutoRechargeRule, PassRenewalRule } from '../../domain/schemas/chargeRules';

export type ChargeRule = AutoRechargeRule | PassRenewalRule;

/** The fields that both rule forms have. */
export interface RuleFields {
  enabled: boolean;
  paymentMethodId: string | null;
}

/** What RuleLoader hands to a rule's form. */
export interface RuleFormProps<Rule extends ChargeRule> {
  card: Card;
  rule: Rule;
  overview: Overview;
  methods: PaymentMethod[];
  today: CalendarDate;
  /** The saved values, with the default payment method in place of a missing or expired one. */
  initialFields: RuleFields;
}
