import type { ReactElement } from 'react';

import type { PaymentMethod } from '../../domain/schemas/account';
import { getPaymentMethodName } from '../../utils/paymentMethodText';
import { RadioRow } from '../ui/RadioRow';
import { usePaymentMethodExpiry } from './usePaymentMethodExpiry';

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
  const { isExpired, expiryText } = usePaymentMethodExpiry(method);
  return (
    <RadioRow
      {...radioProps}
      icon="card-outline"
      title={getPaymentMethodName(method)}
      subtitle={expiryText}
      disabled={isExpired}
    />
  );
}
