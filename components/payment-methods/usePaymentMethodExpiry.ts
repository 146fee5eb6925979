import { useTranslation } from 'react-i18next';

import { isPaymentMethodExpired } from '../../domain/paymentMethodExpiry';
import type { PaymentMethod } from '../../domain/schemas/account';
import { useRideContext } from '../../hooks/useRideContext';
import { formatPaymentMethodExpiry } from '../../utils/paymentMethodText';

export function usePaymentMethodExpiry(method: PaymentMethod): {
  isExpired: boolean;
  expiryText: string;
} {
  const { t } = useTranslation();
  const today = useRideContext()?.today;
  const isExpired = today !== undefined && isPaymentMethodExpired(method, today);
  const date = formatPaymentMethodExpiry(method);
  return {
    isExpired,
    expiryText: t(`purchase.payment.${isExpired ? 'expired' : 'expires'}`, { date }),
  };
}
