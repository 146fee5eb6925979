import type { Card } from '../domain/schemas/cards';
import { fetchCards, fetchSyncedCards } from '../services/api/cardList';
import { ApiError } from '../utils/apiError';
import { createResource } from './resource/createResource';

export const cardsResource = createResource({ fetchData: fetchCards, cacheKey: 'cards' });

/** Replaces the card that has the same id, or appends `card`. */
export function putCard(card: Card): void {
  cardsResource.updateData((cards) =>
    cards.some(({ id }) => id === card.id)
      ? cards.map((storedCard) => (storedCard.id === card.id ? card : storedCard))
      : [...cards, card],
  );
}

export function removeCard(cardId: string): void {
  cardsResource.updateData((cards) => cards.filter(({ id }) => id !== cardId));
}

/** Reloads the cards from the card system. Rejects, keeping the stored values, if that fails. */
export async function syncCards(): Promise<void> {
  const sync = fetchSyncedCards();
  await cardsResource.loadFrom(async () => (await sync).cards);
  if ((await sync).isCardSystemDown) throw new ApiError('card_system_unavailable');
}
