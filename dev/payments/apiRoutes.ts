import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../server/http/api';
import { PaymentsApiError } from './apiErrors';
import type { PaymentsContext } from './context';
import { cancelPayment, createPayment, getPayment, paymentRequestSchema } from './payments';
import { createRefund, refundRequestSchema } from './refunds';
import { buildMethodResponse, buildPaymentResponse, buildRefundResponse } from './responses';

const params = z.object({ id: z.string() });
const pageSizeSchema = z.coerce.number().int().min(1).max(100).default(10);
const paymentListSchema = z.strictObject({
  'created.gte': z.coerce.date(),
  'created.lte': z.coerce.date(),
  limit: pageSizeSchema,
});
const refundListSchema = z.object({
  start_time: z.coerce.date(),
  end_time: z.coerce.date(),
  limit: pageSizeSchema,
});

function sendError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const apiError = error.validation
    ? new PaymentsApiError('invalid_request', error.message)
    : error;
  const code = apiError instanceof PaymentsApiError ? apiError.code : 'HE_00';
  reply
    .status(apiError.statusCode ?? 500)
    .send({ error: { type: 'invalid_request', message: apiError.message, code } });
}

function registerPaymentRoutes(api: Api, context: PaymentsContext): void {
  api.post('/payments', { schema: { body: paymentRequestSchema } }, async (request) => {
    const language = request.headers['accept-language'] === 'es' ? 'es' : 'en';
    const payment = await createPayment(context, request.body, language);
    return buildPaymentResponse(payment, context.publicUrl);
  });
  api.get('/payments/:id', { schema: { params } }, async (request) =>
    buildPaymentResponse(await getPayment(context, request.params.id), context.publicUrl),
  );
  api.post('/payments/:id/cancel', { schema: { params } }, async (request) =>
    buildPaymentResponse(await cancelPayment(context, request.params.id), context.publicUrl),
  );
  api.get('/payments/list', { schema: { querystring: paymentListSchema } }, async ({ query }) => {
    const payments = await context.db
      .selectFrom('payments')
      .selectAll()
      .where('createdAt', '>=', query['created.gte'])
      .where('createdAt', '<=', query['created.lte'])
      .orderBy('createdAt', 'desc')
      .limit(query.limit)
      .execute();
    const data = payments.map((payment) => buildPaymentResponse(payment, context.publicUrl));
    return { size: data.length, data };
  });
}

function registerRefundRoutes(api: Api, context: PaymentsContext): void {
  api.post('/refunds', { schema: { body: refundRequestSchema } }, async (request) =>
    buildRefundResponse(await createRefund(context, request.body)),
  );
  api.get('/refunds/:id', { schema: { params } }, async (request) => {
    const refund = await context.db
      .selectFrom('refunds')
      .selectAll()
      .where('id', '=', request.params.id)
      .executeTakeFirstOrThrow(() => new PaymentsApiError('not_found', 'Refund does not exist'));
    return buildRefundResponse(refund);
  });
  api.post('/refunds/list', { schema: { body: refundListSchema } }, async ({ body }) => {
    const refunds = await context.db
      .selectFrom('refunds')
      .selectAll()
      .select(({ fn }) => fn.countAll<number>().over().as('totalCount'))
      .where('createdAt', '>=', body.start_time)
      .where('createdAt', '<=', body.end_time)
      .orderBy('createdAt', 'desc')
      .limit(body.limit)
      .execute();
    return {
      count: refunds.length,
      total_count: refunds[0]?.totalCount ?? 0,
      data: refunds.map(buildRefundResponse),
    };
  });
}

function registerMethodRoutes(api: Api, context: PaymentsContext): void {
  api.get('/customers/:id/payment_methods', { schema: { params } }, async (request) => {
    const methods = await context.db
      .selectFrom('methods')
      .selectAll()
      .where('customerId', '=', request.params.id)
      .execute();
    return { customer_payment_methods: methods.map(buildMethodResponse) };
  });
  api.delete('/payment_methods/:id', { schema: { params } }, async (request) => {
    const method = await context.db
      .deleteFrom('methods')
      .where('id', '=', request.params.id)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new PaymentsApiError('not_found', 'Payment method does not exist'),
      );
    return { payment_method_id: method.id, deleted: true };
  });
}

/** The part of Hyperswitch's API that the adapter calls. */
export function registerApiRoutes(api: Api, context: PaymentsContext, apiKey: string): void {
  api.setErrorHandler(sendError);
  api.addHook('onRequest', async (request) => {
    if (request.headers['api-key'] !== apiKey) {
      throw new PaymentsApiError('unauthorized', 'API key not provided or invalid');
    }
  });
  registerPaymentRoutes(api, context);
  registerRefundRoutes(api, context);
  registerMethodRoutes(api, context);
}
