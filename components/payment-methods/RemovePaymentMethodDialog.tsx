import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '../../domain/schemas/account';
import { useResource } from '../../hooks/useResource';
import { enabledRulesResource } from '../../stores/chargeRulesStore';
import { removePaymentMethod } from '../../stores/paymentMethodsStore';
import { getCardName } from '../../utils/cardText';
import { getPaymentMethodName } from '../../utils/paymentMethodText';
import { ActionDialog } from '../shell/ActionDialog';
import { Banner } from '../ui/Banner';

interface RemovePaymentMethodDialogProps {
  method: PaymentMethod;
  onClose: () => void;
}

export function RemovePaymentMethodDialog({
  method,
  onClose,
}: RemovePaymentMethodDialogProps): ReactElement {
  const { t } = useTranslation();
  const name = getPaymentMethodName(method);
  // The dialog's message carries the general warning, so these names are optional.
  const affectedRuleNames = (useResource(enabledRulesResource).data ?? [])
    .filter(({ paymentMethodId }) => paymentMethodId === method.id)
    .map(({ card, ruleKind }) => `${t(`autoRecharge.${ruleKind}.title`)} · ${getCardName(card)}`);

  return (
    <ActionDialog
      destructive
      icon="trash-outline"
      title={t('account.paymentMethods.remove.title')}
      message={t('account.paymentMethods.remove.message', { name })}
      confirmLabel={t('account.remove')}
      successMessage={t('account.paymentMethods.remove.done', { name })}
      perform={() => removePaymentMethod(method.id)}
      onClose={onClose}
    >
      {affectedRuleNames.length > 0 && (
        <Banner
          kind="warning"
          title={t('account.paymentMethods.remove.willPause')}
          message={affectedRuleNames.join('\n')}
        />
      )}
    </ActionDialog>
  );
}
