import { CURRENCY } from '../../domain/limits';
import type { MethodRow, PaymentRow, RefundRow } from './tables';

export const MERCHANT_ID = 'saldika_dev';
export const PAYMENT_TOKEN_PREFIX = 'token_';

export function buildPaymentResponse(payment: PaymentRow, publicUrl: string): object {
  const pageUrl = `${publicUrl}/checkout/${payment.id}`;
  const { status } = payment;
  return {
    payment_id: payment.id,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    status,
    amount: payment.amountCents,
    net_amount: payment.amountCents,
    amount_capturable: 0,
    amount_received: status === 'succeeded' ? payment.amountCents : null,
    currency: CURRENCY,
    customer_id: payment.customerId,
    description: payment.description,
    return_url: payment.returnUrl,
    created: payment.createdAt.toISOString(),
    attempt_count: 1,
    payment_method: 'card',
    payment_method_id: payment.methodId,
    payment_method_data: payment.card && { card: payment.card },
    payment_link:
      status === 'requires_payment_method'
        ? { link: pageUrl, payment_link_id: `plink_${payment.id}` }
        : null,
    next_action:
      status === 'requires_customer_action'
        ? { type: 'redirect_to_url', redirect_to_url: pageUrl }
        : null,
    error_code: status === 'failed' ? 'card_declined' : null,
  };
}

export function buildRefundResponse(refund: RefundRow): object {
  return {
    refund_id: refund.id,
    payment_id: refund.paymentId,
    amount: refund.amountCents,
    currency: CURRENCY,
    status: refund.status,
    connector: 'test_bank',
    created_at: refund.createdAt.toISOString(),
  };
}

export function buildMethodResponse(method: MethodRow): object {
  return {
    payment_token: PAYMENT_TOKEN_PREFIX + method.id,
    payment_method_id: method.id,
    customer_id: method.customerId,
    payment_method: 'card',
    requires_cvv: false,
    default_payment_method_set: false,
  };
}
