import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema, instantSchema } from './common';

/** Saving the rule with `enabled: true` resumes it. The last three end without that. */
const pauseReasonSchema = z.enum([
  'payment_declined',
  'authentication_required',
  'payment_method_expired',
  'payment_method_removed',
  'not_collected',
  'order_refused',
  'card_not_active',
  'amount_not_allowed',
  'price_changed',
  'not_eligible',
  'renewal_cancelled',
  'card_lost',
  'monthly_limit_reached',
  'service_suspended',
]);

export const ruleStatusSchema = z.object({
  status: z.enum(['off', 'active', 'paused']).describe('Status of the rule of this account'),
  pauseReason: pauseReasonSchema.nullable(),
  isEnabledByOtherAccount: z.boolean(),
});

const ruleSchema = ruleStatusSchema.extend({
  id: idSchema.nullable().describe('null until this account saves a rule'),
  cardId: idSchema,
  enabled: z.boolean(),
  paymentMethodId: idSchema.nullable(),
  lastTriggeredAt: instantSchema.nullable(),
});

/** `GET` and `PUT /cards/:id/auto-recharge`. With no saved rule it holds suggested amounts. */
export const autoRechargeRuleSchema = ruleSchema.extend({
  thresholdCents: centsSchema,
  topUpCents: centsSchema,
  monthlyLimitCents: centsSchema.nullable(),
  chargedThisMonthCents: centsSchema,
});

export const autoRechargeRequestSchema = z.object({
  enabled: z.boolean(),
  thresholdCents: centsSchema,
  topUpCents: centsSchema,
  paymentMethodId: idSchema.nullish(),
  monthlyLimitCents: centsSchema.nullish(),
});

/** `GET` and `PUT /cards/:id/pass-renewal`. */
export const passRenewalRuleSchema = ruleSchema.extend({
  passProductId: z.string().nullable(),
  priceCents: centsSchema.nullable().describe('The price that the rider agreed to'),
});

export const passRenewalRequestSchema = z.object({
  enabled: z.boolean(),
  passProductId: createTextSchema(100).min(1),
  priceCents: centsSchema,
  paymentMethodId: idSchema.nullish(),
});

export type PauseReason = z.infer<typeof pauseReasonSchema>;
export type RuleStatus = z.infer<typeof ruleStatusSchema>;
export type AutoRechargeRule = z.infer<typeof autoRechargeRuleSchema>;
export type AutoRechargeRequest = z.infer<typeof autoRechargeRequestSchema>;
export type PassRenewalRule = z.infer<typeof passRenewalRuleSchema>;
export type PassRenewalRequest = z.infer<typeof passRenewalRequestSchema>;
