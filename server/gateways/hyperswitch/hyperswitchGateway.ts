import { CURRENCY } from '../../../domain/limits';
import { createHttpClient, type HttpClient, type HttpReply } from '../httpClient';
import type {
  Payment,
  PaymentGateway,
  PaymentRequest,
  Refund,
  RefundRequest,
} from '../paymentGateway';
import { listByTimeRange, PAGE_SIZE, parseUnlessNotFound } from './lookups';
import { buildPaymentBody } from './paymentBody';
import {
  methodDeletionSchema,
  notFoundSchema,
  paymentListSchema,
  paymentReplySchema,
  refundListSchema,
  refundReplySchema,
  toPayment,
  toRefund,
} from './replies';
import { verifyWebhook } from './verifyWebhook';

export interface HyperswitchSettings {
  baseUrl: string;
  apiKey: string;
  /** The `payment_response_hash_key` of the business profile. */
  webhookSecret: string;
  /** Required if the merchant account has several business profiles. */
  profileId?: string;
  timeoutMs: number;
}

/**
 * Hyperswitch validates a request before it detects a duplicate id, so a repeated request can be
 * refused with any of several codes. Only a look-up tells whether the record exists.
 */
function isRefusal(reply: HttpReply): boolean {
  return [400, 404, 422].includes(reply.status);
}

async function getPayment(client: HttpClient, id: string): Promise<Payment | null> {
  const reply = await client.sendRequest({
    method: 'GET',
    path: `/payments/${id}`,
    query: { force_sync: true },
  });
  const payment = parseUnlessNotFound(reply, paymentReplySchema);
  return payment && toPayment(payment);
}

/** The same code also reports a missing profile or connector, which is no fault of the payer. */
function isMethodMissing(reply: HttpReply): boolean {
  return (
    reply.status === 404 &&
    /^payment method/i.test(reply.parseBody(notFoundSchema, 404).error.message)
  );
}

async function createPayment(
  client: HttpClient,
  request: PaymentRequest,
  profileId: string | undefined,
): Promise<Payment> {
  const reply = await client.sendRequest({
    method: 'POST',
    path: '/payments',
    headers: { 'accept-language': request.language },
    body: await buildPaymentBody(client, request, profileId),
  });
  const existingPayment = isRefusal(reply) ? await getPayment(client, request.id) : null;
  if (existingPayment) return existingPayment;
  if (!isMethodMissing(reply)) return toPayment(reply.parseBody(paymentReplySchema));
  return {
    id: request.id,
    status: 'declined',
    capturedCents: 0,
    currency: CURRENCY,
    checkoutUrl: null,
    savedMethod: null,
  };
}

async function cancelPayment(client: HttpClient, id: string): Promise<Payment | null> {
  const reply = await client.sendRequest({
    method: 'POST',
    path: `/payments/${id}/cancel`,
    body: { cancellation_reason: 'abandoned' },
  });
  return isRefusal(reply) ? getPayment(client, id) : toPayment(reply.parseBody(paymentReplySchema));
}

async function createRefund(client: HttpClient, request: RefundRequest): Promise<Refund> {
  const reply = await client.sendRequest({
    method: 'POST',
    path: '/refunds',
    body: { refund_id: request.id, payment_id: request.paymentId, amount: request.amountCents },
  });
  if (!isRefusal(reply)) return toRefund(reply.parseBody(refundReplySchema));
  const lookupReply = await client.sendRequest({ method: 'GET', path: `/refunds/${request.id}` });
  const existingRefund = parseUnlessNotFound(lookupReply, refundReplySchema);
  // Refused and never created, as after a refund from the dashboard: a retry cannot succeed.
  return existingRefund ? toRefund(existingRefund) : { ...request, status: 'unrecognized' };
}

function listPayments(client: HttpClient, from: Date, to: Date): AsyncIterable<Payment> {
  return listByTimeRange(
    async (start, end) => {
      // The router reads these names with a dot. Its OpenAPI path lists them with an underscore.
      const query = { 'created.gte': start, 'created.lte': end, limit: PAGE_SIZE };
      const reply = await client.sendRequest({ method: 'GET', path: '/payments/list', query });
      const payments = parseUnlessNotFound(reply, paymentListSchema)?.data ?? [];
      return payments.map((payment) => ({ item: toPayment(payment), createdAt: payment.created }));
    },
    from.getTime(),
    to.getTime(),
  );
}

function listRefunds(client: HttpClient, from: Date, to: Date): AsyncIterable<Refund> {
  return listByTimeRange(
    async (start, end) => {
      const body = { start_time: start, end_time: end, limit: PAGE_SIZE };
      const reply = await client.sendRequest({ method: 'POST', path: '/refunds/list', body });
      const refunds = reply.parseBody(refundListSchema).data;
      return refunds.map((refund) => ({ item: toRefund(refund), createdAt: refund.created_at }));
    },
    from.getTime(),
    to.getTime(),
  );
}

export function createHyperswitchGateway(
  settings: HyperswitchSettings,
): PaymentGateway & { close(): Promise<void> } {
  const client = createHttpClient({
    service: 'payments',
    baseUrl: settings.baseUrl,
    headers: { 'api-key': settings.apiKey },
    timeoutMs: settings.timeoutMs,
  });
  return {
    createPayment: (request) => createPayment(client, request, settings.profileId),
    getPayment: (id) => getPayment(client, id),
    cancelPayment: (id) => cancelPayment(client, id),
    createRefund: (request) => createRefund(client, request),
    async deleteSavedMethod(gatewayMethodId) {
      const path = `/payment_methods/${encodeURIComponent(gatewayMethodId)}`;
      const reply = await client.sendRequest({ method: 'DELETE', path });
      parseUnlessNotFound(reply, methodDeletionSchema);
    },
    listPayments: (from, to) => listPayments(client, from, to),
    listRefunds: (from, to) => listRefunds(client, from, to),
    verifyWebhook: (rawBody, headers) =>
      verifyWebhook(settings.webhookSecret, rawBody, headers['x-webhook-signature-512']),
    close: () => client.close(),
  };
}
