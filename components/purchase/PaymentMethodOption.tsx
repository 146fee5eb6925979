import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { PaymentMethod } from '../../domain/schemas/account';
import { useRideContext } from '../../hooks/useRideContext';
import { formatPaymentMethodExpiry, getPaymentMethodName } from '../../utils/paymentMethodText';
import { RadioRow } from '../ui/RadioRow';

interface PaymentMethodOptionProps {
  method: PaymentMethod;
  selected: boolean;
  onPress: () => void;
}

/** A saved method as a radio row, which is disabled once the method has expired. */
export function PaymentMethodOption({
  method,
  ...radioProps
}: PaymentMethodOptionProps): ReactElement {
  const { t } = useTranslation();
  const today = useRideContext()?.today;
  const isExpired = today !== undefined && isPaymentMethodExpired(method, today);
  const date = formatPaymentMethodExpiry(method);
  return (
    <RadioRow
      {...radioProps}
      icon="card-outline"
      title={getPaymentMethodName(method)}
      subtitle={t(isExpired ? 'purchase.payment.expired' : 'purchase.payment.expires', { date })}
      disabled={isExpired}
    />
  );
}
