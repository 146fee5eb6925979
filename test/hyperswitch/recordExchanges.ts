import { createHttpServer, startListening } from '../../dev/stand-in/httpServer';
import { getGatewaySettings } from '../../dev/startStandIns';
import type { PaymentControls } from '../../dev/payments/controls';
import { createHyperswitchGateway } from '../../server/gateways/hyperswitch/hyperswitchGateway';
import type { PaymentGateway } from '../../server/gateways/paymentGateway';
import { addDuration, HOUR_MS } from '../../server/time';
import { createApiClient } from '../support/apiClient';
import {
  buildPaymentRequest,
  buildRefundRequest,
  capturePayment,
  collectIds,
  saveBankCard,
} from '../support/paymentRequests';
import { startTestBackend } from '../support/testBackend';

export interface Exchange {
  method: string;
  url: URL;
  requestBody: unknown;
  status: number;
  replyBody: any;
}

/** Makes each kind of request that the adapter has, and provokes each kind of reply. */
async function exerciseAdapter(gateway: PaymentGateway, controls: PaymentControls) {
  const startTime = new Date();
  const checkoutRequest = buildPaymentRequest({ shouldSaveMethod: true });
  await gateway.getPayment(checkoutRequest.id);
  for (let attempt = 0; attempt < 2; attempt++) {
    await gateway.createPayment(checkoutRequest);
    await gateway.cancelPayment(checkoutRequest.id);
  }

  for (const bankCardId of ['mastercard', 'declines_later', 'authenticates_later'] as const) {
    const method = await saveBankCard(gateway, controls, bankCardId);
    for (let attempt = 0; attempt < 2; attempt++) {
      await gateway.createPayment(buildPaymentRequest(method));
      await gateway.createPayment(buildPaymentRequest({ ...method, isOffSession: true }));
      await gateway.deleteSavedMethod(method.gatewayMethodId);
    }
  }

  for (const outcome of ['succeeded', 'pending', 'failed'] as const) {
    controls.setRefundOutcome(outcome);
    const refundRequest = buildRefundRequest((await capturePayment(gateway, controls)).id);
    for (let attempt = 0; attempt < 2; attempt++) await gateway.createRefund(refundRequest);
  }

  await collectIds(gateway.listPayments(startTime, addDuration(startTime, HOUR_MS)));
  await collectIds(gateway.listRefunds(startTime, addDuration(startTime, HOUR_MS)));
}

/** Runs the adapter against the stand-in through a proxy, and returns all that they sent. */
export async function recordExchanges() {
  const exchanges: Exchange[] = [];
  const webhooks: unknown[] = [];
  const harness = await startTestBackend({
    deliverWebhook: ({ body }) => void webhooks.push(JSON.parse(body)),
  });
  const { hyperswitch } = getGatewaySettings(harness.backend, 30_000);
  const standInClient = createApiClient(hyperswitch.baseUrl);

  const proxy = createHttpServer();
  proxy.all('*', async ({ method, url, body, headers }, reply) => {
    const apiKeyHeader = { 'api-key': String(headers['api-key']) };
    const response = await standInClient.sendRequest(method, url, body, apiKeyHeader);
    exchanges.push({
      method,
      url: new URL(url, hyperswitch.baseUrl),
      requestBody: body,
      status: response.status,
      replyBody: response.body,
    });
    return reply.status(response.status).send(response.body);
  });
  const baseUrl = await startListening(proxy);
  const gateway = createHyperswitchGateway({ ...hyperswitch, baseUrl, profileId: 'pro_saldika' });

  try {
    await exerciseAdapter(gateway, harness.backend.payments.controls);
    return { exchanges, webhooks };
  } finally {
    await Promise.all([gateway.close(), proxy.close(), harness.close()]);
  }
}
