import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAmountCents } from '../../domain/input';
import { useAction } from '../../hooks/useAction';
import { saveLowBalanceAlert } from '../../stores/cardDetailStore';
import { pushToast } from '../../stores/toastStore';
import { formatAmountInput } from '../../utils/amountInput';
import { ApiError } from '../../utils/apiError';
import { formatMoneyShort } from '../../utils/money';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import type { CardDialogProps } from './cardDialogProps';

const SUGGESTED_ALERT_CENTS = 500;

export function LowBalanceDialog({ card, onClose }: CardDialogProps): ReactElement {
  const { t } = useTranslation();
  const [amountText, setAmountText] = useState(
    formatAmountInput(card.lowBalanceAlertCents ?? SUGGESTED_ALERT_CENTS),
  );
  const save = useAction(async () => {
    const amount = parseAmountCents(amountText);
    if (!amount.ok) throw new ApiError(amount.code);
    await saveLowBalanceAlert(card.id, amount.value);
    pushToast(t('cardDetail.lowBalance.saved', { amount: formatMoneyShort(amount.value) }));
    onClose();
  });
  const turnOff = useAction(async () => {
    await saveLowBalanceAlert(card.id, null);
    pushToast(t('cardDetail.lowBalance.turnedOff'));
    onClose();
  });
  const isBusy = save.isBusy || turnOff.isBusy;

  return (
    <Dialog visible title={t('cardDetail.lowBalance.title')} onClose={() => !isBusy && onClose()}>
      <TextField
        selectTextOnFocus
        icon="logo-euro"
        inputMode="decimal"
        label={t('cardDetail.lowBalance.label')}
        hint={t('cardDetail.lowBalance.hint')}
        value={amountText}
        error={turnOff.errorMessage ?? save.errorMessage}
        onChangeText={(text) => {
          setAmountText(text);
          save.resetError();
          turnOff.resetError();
        }}
        onSubmitEditing={save.run}
      />
      <Button label={t('common.save')} busy={save.isBusy} onPress={save.run} />
      {card.lowBalanceAlertCents !== null && (
        <Button
          variant="quiet"
          label={t('autoRecharge.turnOff')}
          busy={turnOff.isBusy}
          onPress={turnOff.run}
        />
      )}
    </Dialog>
  );
}
