import type { Card } from '../domain/schemas/cards';
import { cardsResource } from '../stores/cardsStore';
import { ApiError } from '../utils/apiError';
import { useResource, type ResourceResult } from './useResource';

const NOT_LINKED_ERROR = new ApiError('not_found', 'cardId is not linked to this account.');

/** As `useResource`, for one of the account's cards. */
export function useCard(cardId: string): ResourceResult<Card> {
  const cards = useResource(cardsResource);
  const card = cards.data?.find(({ id }) => id === cardId);
  const isNotLinked = !card && !cards.isStale && !cards.isLoading;
  return { ...cards, data: card, error: cards.error ?? (isNotLinked ? NOT_LINKED_ERROR : null) };
}
