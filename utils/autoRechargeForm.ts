import type { ErrorCode } from '../domain/errors';
import { parseAmountCents } from '../domain/input';
import type { AutoRechargeRule } from '../domain/schemas/chargeRules';
import { checkAutoRecharge, type AmountLimits } from '../domain/topUpRules';
import { formatAmountInput } from './amountInput';

export type RuleAmounts = Pick<
  AutoRechargeRule,
  'thresholdCents' | 'topUpCents' | 'monthlyLimitCents'
>;

/** The amounts as typed. A blank `monthlyLimit` means no limit. */
export interface AmountFields {
  threshold: string;
  topUp: string;
  monthlyLimit: string;
}

type AmountsResult =
  { ok: true; value: RuleAmounts } | { ok: false; field: keyof AmountFields; code: ErrorCode };

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof AmountFields>> = {
  threshold_too_high: 'threshold',
  monthly_limit_too_low: 'monthlyLimit',
};

export function formatAmountFields({
  thresholdCents,
  topUpCents,
  monthlyLimitCents,
}: RuleAmounts): AmountFields {
  return {
    threshold: formatAmountInput(thresholdCents),
    topUp: formatAmountInput(topUpCents),
    monthlyLimit: monthlyLimitCents === null ? '' : formatAmountInput(monthlyLimitCents),
  };
}

/** Returns the amounts in cents, or the first error with the field that causes it. */
export function parseAmountFields(fields: AmountFields, limits: AmountLimits): AmountsResult {
  const threshold = parseAmountCents(fields.threshold);
  if (!threshold.ok) return { ...threshold, field: 'threshold' };
  const topUp = parseAmountCents(fields.topUp);
  if (!topUp.ok) return { ...topUp, field: 'topUp' };
  const monthlyLimit =
    fields.monthlyLimit.trim() === '' ? null : parseAmountCents(fields.monthlyLimit);
  if (monthlyLimit && !monthlyLimit.ok) return { ...monthlyLimit, field: 'monthlyLimit' };

  const value = {
    thresholdCents: threshold.value,
    topUpCents: topUp.value,
    monthlyLimitCents: monthlyLimit?.value ?? null,
  };
  const code = checkAutoRecharge(value, limits);
  return code
    ? { ok: false, code, field: FIELD_BY_ERROR_CODE[code] ?? 'topUp' }
    : { ok: true, value };
}
