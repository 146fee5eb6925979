import type { PaymentMethod } from '../../domain/schemas/account';
import { i18n } from '../../locales/i18n';
import { getPaymentMethodName } from '../../utils/paymentMethodText';

/** Names the selected method in a rule's summary, which is also shown before one is selected. */
export function getChargedMethodName(methods: PaymentMethod[], methodId: string | null): string {
  const method = methods.find(({ id }) => id === methodId);
  return method ? getPaymentMethodName(method) : i18n.t('autoRecharge.unselectedMethod');
}
