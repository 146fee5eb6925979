import pMap from 'p-map';
import { z } from 'zod';
import { parseAlias } from '../../domain/input';
import {
  cardFactsSchema,
  cardSchema,
  cardUpdateSchema,
  linkCardRequestSchema,
  type CardUpdate,
} from '../../domain/schemas/cards';
import { idParamsSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import { GatewayError } from '../gateways/gatewayError';
import type { Api } from '../http/api';
import { unwrapParseResult } from '../http/apiError';
import { advanceTopUp } from '../topups/advanceTopUp';
import { getCard, listCards } from './cardQueries';
import {
  listLinkedCardNumbers,
  lockLinkedCard,
  toCardFacts,
  updateCard,
  updateLink,
} from './cardRows';
import { fetchLinkableCard, linkCard } from './linkCard';
import { setCardLost } from './lostCard';
import { syncCards } from './syncCards';
import { unlinkCard } from './unlinkCard';

function updateCardSettings(
  context: ServerContext,
  userId: string,
  linkId: string,
  { alias, lowBalanceAlertCents }: CardUpdate,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const { link } = await lockLinkedCard(trx, userId, linkId);
    if (alias !== undefined) {
      await updateLink(trx, link.id, { alias: unwrapParseResult(parseAlias(alias)) });
    }
    if (lowBalanceAlertCents !== undefined && lowBalanceAlertCents !== link.lowBalanceAlertCents) {
      await updateLink(trx, link.id, { lowBalanceAlertCents, isLowBalanceNotified: false });
      await updateCard(trx, link.cardNumber, { nextSyncAt: context.clock.now() });
    }
  });
}

export function registerCardRoutes(api: Api, context: ServerContext): void {
  const cardListRoute = { schema: { response: { 200: z.array(cardSchema) } } };
  const cardRouteSchema = { params: idParamsSchema, response: { 200: cardSchema } };

  api.get('/cards', cardListRoute, ({ caller }) => listCards(context, caller.userId));

  api.post('/cards/sync', cardListRoute, async ({ caller }, reply) => {
    try {
      const cardNumbers = await listLinkedCardNumbers(context.db, caller.userId);
      const newTopUps = await syncCards(context, cardNumbers);
      await pMap(newTopUps, (topUp) => advanceTopUp(context, topUp.id), {
        concurrency: context.settings.workerConcurrency,
      });
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      reply.header('card-system', 'unavailable');
    }
    return listCards(context, caller.userId);
  });

  api.post(
    '/cards/validate',
    {
      schema: {
        body: linkCardRequestSchema.pick({ number: true }),
        response: { 200: cardFactsSchema },
      },
    },
    async ({ caller, body }) =>
      toCardFacts(await fetchLinkableCard(context, caller.userId, body.number)),
  );

  api.post(
    '/cards',
    { schema: { body: linkCardRequestSchema, response: { 200: cardSchema } } },
    async ({ caller, body }) =>
      getCard(context, caller.userId, await linkCard(context, caller.userId, body)),
  );

  api.get('/cards/:id', { schema: cardRouteSchema }, ({ caller, params }) =>
    getCard(context, caller.userId, params.id),
  );

  api.patch(
    '/cards/:id',
    { schema: { ...cardRouteSchema, body: cardUpdateSchema } },
    async ({ caller, params, body }) => {
      await updateCardSettings(context, caller.userId, params.id, body);
      return getCard(context, caller.userId, params.id);
    },
  );

  api.delete(
    '/cards/:id',
    { schema: { params: idParamsSchema } },
    async ({ caller, params }, reply) => {
      await unlinkCard(context, caller.userId, params.id);
      return reply.status(204).send();
    },
  );

  api.route({
    method: ['PUT', 'DELETE'],
    url: '/cards/:id/lost',
    schema: cardRouteSchema,
    async handler({ caller, params, method }) {
      await setCardLost(context, caller.userId, params.id, method === 'PUT');
      return getCard(context, caller.userId, params.id);
    },
  });
}
