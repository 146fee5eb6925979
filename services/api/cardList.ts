import type { Card } from '../../domain/schemas/cards';
import { apiClient } from '../http/apiClient';

export async function fetchCards(): Promise<Card[]> {
  return (await apiClient.get<Card[]>('/cards')).data;
}

/** Has the server read the card system. If that is down, `cards` holds the stored values. */
export async function fetchSyncedCards(): Promise<{ cards: Card[]; isCardSystemDown: boolean }> {
  const { data, headers } = await apiClient.post<Card[]>('/cards/sync', {});
  return { cards: data, isCardSystemDown: headers['card-system'] === 'unavailable' };
}
