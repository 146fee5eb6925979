import { maskCardNumber } from '../domain/cardNumber';
import type { PaymentMethod } from '../domain/schemas/account';

export function getPaymentMethodName({ brand, last4 }: PaymentMethod): string {
  return `${brand} ${maskCardNumber(last4)}`;
}

/** As printed on a bank card: "03/29". */
export function formatPaymentMethodExpiry({ expiryMonth, expiryYear }: PaymentMethod): string {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}
