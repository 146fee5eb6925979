import { z } from 'zod';
import { idParamsSchema } from '../../domain/schemas/common';
import type { TopUp } from '../../domain/schemas/topUps';
import { topUpQuerySchema, topUpRequestSchema, topUpSchema } from '../../domain/schemas/topUps';
import { assertLinkExists } from '../cards/cardRows';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { advanceTopUp } from './advanceTopUp';
import { purchaseTopUp } from './purchaseTopUp';
import { requestCancellation } from './schedule';
import { getTopUp, listTopUps } from './topUpQueries';

/** Whether the rider is waiting for a result that a look-up can bring at once. */
function needsLookup(topUp: TopUp): boolean {
  return topUp.state === 'pending_payment' || topUp.state === 'paid' || topUp.isInDoubt;
}

export function registerTopUpRoutes(api: Api, context: ServerContext): void {
  const { clock, db } = context;

  api.post(
    '/topups',
    { schema: { body: topUpRequestSchema, response: { 200: topUpSchema } } },
    async ({ caller, body }) =>
      getTopUp(db, caller.userId, await purchaseTopUp(context, caller, body)),
  );

  api.get(
    '/topups',
    { schema: { querystring: topUpQuerySchema, response: { 200: z.array(topUpSchema) } } },
    async ({ caller, query }) => {
      const topUps = await listTopUps(db, caller.userId, query);
      if (query.cardId && topUps.length === 0) {
        await assertLinkExists(db, caller.userId, query.cardId);
      }
      return topUps;
    },
  );

  api.get(
    '/topups/:id',
    { schema: { params: idParamsSchema, response: { 200: topUpSchema } } },
    async ({ caller, params }) => {
      const topUp = await getTopUp(db, caller.userId, params.id);
      if (!needsLookup(topUp)) return topUp;
      await advanceTopUp(context, topUp.id);
      return getTopUp(db, caller.userId, topUp.id);
    },
  );

  api.post(
    '/topups/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: topUpSchema } } },
    async ({ caller, params }) => {
      const topUp = await getTopUp(db, caller.userId, params.id);
      if (topUp.state === 'applied') throw new ApiError('top_up_not_cancellable');
      await requestCancellation(db, topUp.id, clock.now());
      await advanceTopUp(context, topUp.id);
      return getTopUp(db, caller.userId, topUp.id);
    },
  );
}
