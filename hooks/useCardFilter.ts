import { router, useLocalSearchParams } from 'expo-router';

import type { Card } from '../domain/schemas/cards';
import { cardsResource } from '../stores/cardsStore';
import { useResourceData } from './useResource';

export type CardFilter = {
  cards: Card[];
  /** Undefined selects all cards, as does the id of a card that is no longer linked. */
  cardId: string | undefined;
  setCardId: (cardId: string | undefined) => void;
};

/** The choice of one card or all, kept in the route's `cardId` parameter. */
export function useCardFilter(): CardFilter {
  const params = useLocalSearchParams<{ cardId?: string }>();
  const cards = useResourceData(cardsResource) ?? [];
  return {
    cards,
    cardId: cards.find(({ id }) => id === params.cardId)?.id,
    setCardId: (cardId) => router.setParams({ cardId }),
  };
}
