import { randomBytes, randomUUID } from 'node:crypto';
import type { BankCardId } from '../../dev/payments/bankCards';
import type { PaymentControls } from '../../dev/payments/controls';
import type { PaymentGateway, PaymentRequest } from '../../server/gateways/paymentGateway';

function createGatewayId() {
  return randomBytes(15).toString('hex');
}

export function buildPaymentRequest(fields: Partial<PaymentRequest> = {}): PaymentRequest {
  return {
    id: createGatewayId(),
    amountCents: 1000,
    customerId: randomUUID(),
    description: 'Saldika top-up',
    language: 'en',
    returnUrl: 'http://localhost/payments/return',
    gatewayMethodId: null,
    shouldSaveMethod: false,
    isOffSession: false,
    ...fields,
  };
}

export function buildRefundRequest(paymentId: string) {
  return { id: createGatewayId(), paymentId, amountCents: 1000 };
}

/** Creates a payment, pays it on the checkout page, and returns it as the adapter then reads it. */
export async function capturePayment(
  gateway: PaymentGateway,
  controls: PaymentControls,
  fields?: Partial<PaymentRequest>,
  bankCardId?: BankCardId,
) {
  const { id, checkoutUrl } = await gateway.createPayment(buildPaymentRequest(fields));
  await controls.completeCheckout(checkoutUrl!, 'pay', bankCardId);
  return (await gateway.getPayment(id))!;
}

/** Saves a bank card, and returns the request fields that charge it. */
export async function saveBankCard(
  gateway: PaymentGateway,
  controls: PaymentControls,
  bankCardId?: BankCardId,
) {
  const fields = { customerId: randomUUID(), amountCents: 0, shouldSaveMethod: true };
  const { savedMethod } = await capturePayment(gateway, controls, fields, bankCardId);
  return { customerId: fields.customerId, gatewayMethodId: savedMethod!.gatewayMethodId };
}

export async function collectIds(records: AsyncIterable<{ id: string }>) {
  const ids: string[] = [];
  for await (const { id } of records) ids.push(id);
  return ids;
}
