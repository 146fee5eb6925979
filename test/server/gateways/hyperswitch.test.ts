import { describe, expect, test } from 'vitest';
import type { BankCardId } from '../../../dev/payments/bankCards';
import { getGatewaySettings } from '../../../dev/startStandIns';
import { GatewayError } from '../../../server/gateways/gatewayError';
import { createHyperswitchGateway } from '../../../server/gateways/hyperswitch/hyperswitchGateway';
import { addDuration, DAY_MS } from '../../../server/time';
import {
  buildPaymentRequest,
  buildRefundRequest,
  capturePayment,
  collectIds,
  saveBankCard,
} from '../../support/paymentRequests';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend({ deliverWebhook: () => {} });
const getGateway = () => harness.context.paymentGateway;
const getControls = () => harness.backend.payments.controls;
const saveCard = (bankCardId?: BankCardId) => saveBankCard(getGateway(), getControls(), bankCardId);

describe('payments', () => {
  test('a repeated id returns the existing payment', async () => {
    const request = buildPaymentRequest();
    const payment = await getGateway().createPayment(request);

    expect(payment.status).toBe('awaiting_payer');
    expect(await getGateway().createPayment(request)).toEqual(payment);
  });

  test('a charge whose reply was lost is captured once when it is repeated', async () => {
    const request = buildPaymentRequest({ ...(await saveCard()), isOffSession: true });
    await harness.devConsole.setFaults({ payments: 'drop_replies' });
    await expect(getGateway().createPayment(request)).rejects.toThrow('timed out');
    await harness.devConsole.setFaults({});

    expect(await getGateway().createPayment(request)).toMatchObject({ status: 'captured' });
    expect(await getControls().listBooks([request.id])).toMatchObject([{ capturedCents: 1000 }]);
  });

  test('cancelling a paid payment reports the capture', async () => {
    const { id } = await capturePayment(getGateway(), getControls());

    expect(await getGateway().cancelPayment(id)).toMatchObject({ capturedCents: 1000 });
  });

  test('a cancelled checkout can no longer be paid', async () => {
    const { id, checkoutUrl } = await getGateway().createPayment(buildPaymentRequest());
    await getGateway().cancelPayment(id);

    expect(await getControls().completeCheckout(checkoutUrl!, 'pay')).toBe('cancelled');
  });

  test('an unknown payment is null', async () => {
    expect(await getGateway().cancelPayment(buildPaymentRequest().id)).toBeNull();
  });

  test('a 404 for a wrong base URL is an error, not an unknown payment', async () => {
    const { hyperswitch } = getGatewaySettings(harness.backend, 5000);
    const gateway = createHyperswitchGateway({
      ...hyperswitch,
      baseUrl: `${hyperswitch.baseUrl}/wrong`,
    });

    await expect(gateway.getPayment(buildPaymentRequest().id)).rejects.toThrow(GatewayError);
    await gateway.close();
  });

  test('the checkout page is in the language of the rider', async () => {
    const payment = await getGateway().createPayment(buildPaymentRequest({ language: 'es' }));

    expect(await (await fetch(payment.checkoutUrl!)).text()).toContain('<html lang="es">');
  });
});

describe('saved methods', () => {
  test('a payer who is present needs no page', async () => {
    const payment = await getGateway().createPayment(buildPaymentRequest(await saveCard()));

    expect(payment).toMatchObject({ status: 'captured', savedMethod: { last4: '4242' } });
  });

  test('a demand for authentication returns the page of the bank', async () => {
    const request = buildPaymentRequest(await saveCard('authenticates_later'));
    const { checkoutUrl } = await getGateway().createPayment(request);

    expect(await getControls().completeCheckout(checkoutUrl!, 'pay')).toBe('succeeded');
  });

  test('an automatic charge of a deleted method is declined', async () => {
    const method = await saveCard();
    await getGateway().deleteSavedMethod(method.gatewayMethodId);
    const request = buildPaymentRequest({ ...method, isOffSession: true });

    expect(await getGateway().createPayment(request)).toMatchObject({ status: 'declined' });
  });

  test('a charge that is repeated after its method was deleted reports the capture', async () => {
    const method = await saveCard();
    const request = buildPaymentRequest({ ...method, isOffSession: true });
    await getGateway().createPayment(request);
    await getGateway().deleteSavedMethod(method.gatewayMethodId);

    expect(await getGateway().createPayment(request)).toMatchObject({ status: 'captured' });
  });

  test('deleting a method twice succeeds', async () => {
    const { gatewayMethodId } = await saveCard();
    await getGateway().deleteSavedMethod(gatewayMethodId);

    await expect(getGateway().deleteSavedMethod(gatewayMethodId)).resolves.toBeUndefined();
  });
});

describe('refunds', () => {
  test('a repeated id returns the current status of the one refund', async () => {
    const { id } = await capturePayment(getGateway(), getControls());
    const request = buildRefundRequest(id);
    getControls().setRefundOutcome('pending');
    await getGateway().createRefund(request);
    await getControls().settlePendingRefunds('succeeded');

    expect(await getGateway().createRefund(request)).toEqual({ ...request, status: 'succeeded' });
    expect(await getControls().listBooks([id])).toMatchObject([{ refundedCents: 1000 }]);
  });

  test('a refund that the gateway refuses to create is reported as unrecognized', async () => {
    const { id } = await capturePayment(getGateway(), getControls());
    await getGateway().createRefund(buildRefundRequest(id));

    const secondRefund = await getGateway().createRefund(buildRefundRequest(id));

    expect(secondRefund.status).toBe('unrecognized');
  });
});

test('a list of several pages has each payment of the range once', async () => {
  await harness.backend.clock.advance(DAY_MS);
  const from = harness.backend.clock.now();
  const requests = Array.from({ length: 250 }, () => buildPaymentRequest());
  for (const request of requests) await getGateway().createPayment(request);

  const ids = await collectIds(getGateway().listPayments(from, addDuration(from, DAY_MS)));

  expect(ids.sort()).toEqual(requests.map((request) => request.id).sort());
});
