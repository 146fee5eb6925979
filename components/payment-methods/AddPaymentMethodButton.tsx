import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { PaymentMethodSetupAction } from '../../hooks/usePaymentMethodSetup';
import { Button } from '../ui/Button';

interface AddPaymentMethodButtonProps {
  setup: PaymentMethodSetupAction;
  variant?: 'primary' | 'outline';
}

export function AddPaymentMethodButton({
  setup,
  variant,
}: AddPaymentMethodButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Button
      icon="add"
      variant={variant}
      label={t('account.paymentMethods.add')}
      busy={setup.isBusy}
      disabled={isOffline}
      onPress={setup.start}
    />
  );
}
