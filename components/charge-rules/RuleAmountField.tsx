import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseAmountCents } from '../../domain/input';
import type { AmountLimits } from '../../domain/topUpRules';
import { formatAmountInput, getAmountErrorMessage } from '../../utils/amountInput';
import { parseAmountFields, type AmountFields } from '../../utils/autoRechargeForm';
import { formatMoneyShort } from '../../utils/money';
import { space } from '../../utils/theme';
import { ChoiceChips } from '../ui/ChoiceChips';
import { TextField } from '../ui/TextField';

const FIELD_NAMES: (keyof AmountFields)[] = ['threshold', 'topUp', 'monthlyLimit'];

interface RuleAmountFieldProps {
  name: keyof AmountFields;
  limits: AmountLimits;
  presetsCents?: number[];
  hint?: string;
  placeholder?: string;
}

export function RuleAmountField({
  name,
  limits,
  presetsCents,
  ...textFieldProps
}: RuleAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`autoRecharge.wallet.field.${name}`);

  function findError(fields: AmountFields): string | undefined {
    const amounts = parseAmountFields(fields, limits);
    if (amounts.ok || amounts.field !== name) return undefined;
    return amounts.code === 'threshold_too_high'
      ? t('autoRecharge.wallet.thresholdTooHigh', { cap: formatMoneyShort(limits.maxBalanceCents) })
      : getAmountErrorMessage(amounts.code, limits);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<AmountFields>({
    name,
    // The amounts constrain one another, so a change to one revalidates all of them.
    rules: { deps: FIELD_NAMES, validate: (_text, fields) => findError(fields) },
  });
  const amount = parseAmountCents(value);

  return (
    <View style={styles.field}>
      <TextField
        {...textFieldProps}
        ref={ref}
        selectTextOnFocus
        icon="logo-euro"
        inputMode="decimal"
        label={label}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {presetsCents && (
        <ChoiceChips
          label={t('autoRecharge.wallet.presets', { label })}
          options={presetsCents.map((cents) => ({ value: cents, label: formatMoneyShort(cents) }))}
          value={amount.ok ? amount.value : null}
          onChange={(cents) => onChange(formatAmountInput(cents))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
