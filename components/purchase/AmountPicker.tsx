import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ErrorCode } from '../../domain/errors';
import { checkWalletTopUp } from '../../domain/topUpRules';
import {
  formatAmountInput,
  getAmountErrorMessage,
  getCapacityMessage,
  getPresetAmountsCents,
} from '../../utils/amountInput';
import { formatMoneyShort } from '../../utils/money';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';
import type { StepProps } from './stepProps';

interface AmountPickerProps extends StepProps {
  errorCode: ErrorCode | null;
  /** Whether the rider has tried to continue with the current text. */
  isSubmitted: boolean;
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
}

export function AmountPicker({
  card,
  overview: { config },
  draft,
  onChange,
  errorCode,
  isSubmitted,
  inputRef,
  onSubmit,
}: AmountPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const options = getPresetAmountsCents(config).map((cents) => ({
    value: formatAmountInput(cents),
    label: formatMoneyShort(cents),
    disabled: checkWalletTopUp(card, cents, config) !== null,
  }));
  const capacityMessage = getCapacityMessage(card, config);
  const limitsHint = t('purchase.amount.hint', {
    min: formatMoneyShort(config.minTopUpCents),
    max: formatMoneyShort(config.maxTopUpCents),
  });

  function getFieldError(): string | null {
    // "1" is below the minimum, but it may be the start of "15".
    const mayBeIncomplete = draft.amountText === '' || errorCode === 'amount_below_minimum';
    if (!errorCode || (mayBeIncomplete && isTyping && !isSubmitted)) return null;
    return errorCode === 'balance_cap_exceeded'
      ? capacityMessage
      : getAmountErrorMessage(errorCode, config);
  }

  return (
    <Panel>
      <ChoiceChips
        label={t('purchase.amount.label')}
        options={options}
        value={draft.isCustomAmount || errorCode ? null : draft.amountText}
        onChange={(amountText) => onChange({ amountText, isCustomAmount: false })}
      />
      <TextField
        ref={inputRef}
        label={t('purchase.amount.customLabel')}
        hint={options.some(({ disabled }) => disabled) ? capacityMessage : limitsHint}
        error={getFieldError()}
        icon="logo-euro"
        // The decimal keypad lets "10,50" be refused; without a separator it would be typed as 1050.
        inputMode="decimal"
        autoComplete="off"
        value={draft.isCustomAmount ? draft.amountText : ''}
        onChangeText={(amountText) => onChange({ amountText, isCustomAmount: true })}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        onSubmitEditing={onSubmit}
      />
    </Panel>
  );
}
