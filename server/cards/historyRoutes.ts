import { z } from 'zod';
import { canReadHistory } from '../../domain/historyAccess';
import { MAX_CARD_TOP_UP_COUNT, MAX_TRIP_COUNT } from '../../domain/limits';
import { cardTopUpSchema, tripSchema, type Card } from '../../domain/schemas/cards';
import { idParamsSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { getCard } from './cardQueries';

/** History passes through from the card system on each request, and is never stored. */
export function registerHistoryRoutes(api: Api, context: ServerContext): void {
  async function getReadableCard(userId: string, id: string): Promise<Card> {
    const card = await getCard(context, userId, id);
    if (!canReadHistory(card.role)) throw new ApiError('approval_required');
    if (!card.isPhysical) throw new ApiError('card_not_physical');
    return card;
  }

  api.get(
    '/cards/:id/trips',
    { schema: { params: idParamsSchema, response: { 200: z.array(tripSchema) } } },
    async ({ caller, params }) => {
      const card = await getReadableCard(caller.userId, params.id);
      const trips = await context.cardSystem.listTrips(card.number);
      return trips.slice(0, MAX_TRIP_COUNT).map((trip) => ({ ...trip, cardId: card.id }));
    },
  );

  api.get(
    '/cards/:id/card-topups',
    { schema: { params: idParamsSchema, response: { 200: z.array(cardTopUpSchema) } } },
    async ({ caller, params }) => {
      const card = await getReadableCard(caller.userId, params.id);
      const loads = await context.cardSystem.listLoads(card.number);
      return loads.slice(0, MAX_CARD_TOP_UP_COUNT).map((load) => ({ ...load, cardId: card.id }));
    },
  );
}
