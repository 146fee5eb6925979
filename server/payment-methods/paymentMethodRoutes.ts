import { z } from 'zod';
import {
  paymentMethodSchema,
  paymentMethodSetupRequestSchema,
  paymentMethodSetupSchema,
  paymentMethodUpdateSchema,
} from '../../domain/schemas/account';
import { idParamsSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { listPaymentMethods, setDefaultPaymentMethod } from './paymentMethods';
import { removePaymentMethod } from './removePaymentMethod';
import { advanceRecentSetups, startPaymentMethodSetup } from './setups';

export function registerPaymentMethodRoutes(api: Api, context: ServerContext): void {
  const { db, clock } = context;

  api.get(
    '/me/payment-methods',
    {
      schema: {
        summary: 'List the saved payment methods',
        response: { 200: z.array(paymentMethodSchema) },
      },
    },
    async ({ caller }) => {
      await advanceRecentSetups(context, caller.userId);
      return listPaymentMethods(db, caller.userId);
    },
  );

  api.post(
    '/me/payment-methods',
    {
      schema: {
        summary: 'Start saving a bank card on the page of the gateway',
        body: paymentMethodSetupRequestSchema.nullish(),
        response: { 200: paymentMethodSetupSchema },
      },
    },
    async ({ caller, body }) => startPaymentMethodSetup(context, caller, body?.returnUrl ?? null),
  );

  api.patch(
    '/me/payment-methods/:id',
    {
      schema: {
        summary: 'Make a payment method the default',
        params: idParamsSchema,
        body: paymentMethodUpdateSchema,
        response: { 200: z.array(paymentMethodSchema) },
      },
    },
    async ({ caller, params }) => {
      await db
        .transaction()
        .execute((trx) => setDefaultPaymentMethod(trx, caller.userId, params.id));
      return listPaymentMethods(db, caller.userId);
    },
  );

  api.delete(
    '/me/payment-methods/:id',
    {
      schema: {
        summary: 'Remove a payment method and pause the rules that use it',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params }, reply) => {
      await db
        .transaction()
        .execute((trx) => removePaymentMethod(trx, caller.userId, params.id, clock.now()));
      return reply.status(204).send();
    },
  );
}
