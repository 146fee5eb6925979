import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../domain/schemas/common';
import {
  operatorConfigSchema,
  passProductIdSchema,
  passProductSchema,
  passQuoteSchema,
} from '../../domain/schemas/config';
import { checkCardActive, checkPassEligibility } from '../../domain/topUpRules';
import { getCard } from '../cards/cardQueries';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError, throwIfViolated } from '../http/apiError';
import {
  checkPassAdmission,
  fetchPassOffer,
  listOpenTopUps,
  toPassQuote,
} from '../topups/admission';

export function registerCatalogRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/config',
    { config: { isPublic: true }, schema: { response: { 200: operatorConfigSchema } } },
    () => context.catalog.getConfig(),
  );

  api.get(
    '/pass-products',
    {
      schema: {
        querystring: z.object({ cardId: idSchema.optional() }),
        response: { 200: z.array(passProductSchema) },
      },
    },
    async ({ caller, query }) => {
      const products = await context.catalog.getProducts();
      if (!query.cardId) return products;
      const card = await getCard(context, caller.userId, query.cardId);
      if (checkCardActive(card.status)) return [];
      return products.filter((product) => checkPassEligibility(card, product) === null);
    },
  );

  api.get(
    '/cards/:id/pass-quote',
    {
      schema: {
        params: idParamsSchema,
        querystring: z.object({ passProductId: passProductIdSchema }),
        response: { 200: passQuoteSchema },
      },
    },
    async ({ caller, params, query }) => {
      const card = await getCard(context, caller.userId, params.id);
      throwIfViolated(checkCardActive(card.status));
      const offer = await fetchPassOffer(context, card.number, query.passProductId);
      if (!offer) throw new ApiError('pass_unknown');
      const openTopUps = await listOpenTopUps(context.db, card.number);
      throwIfViolated(checkPassAdmission(card, openTopUps, offer));
      return toPassQuote(card, offer);
    },
  );
}
