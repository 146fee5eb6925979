import type { Card, CardTopUp, CardUpdate, Trip } from '../../domain/schemas/cards';
import { apiClient } from '../http/apiClient';

export async function patchCard(cardId: string, update: CardUpdate): Promise<Card> {
  return (await apiClient.patch<Card>(`/cards/${cardId}`, update)).data;
}

export async function deleteCard(cardId: string): Promise<void> {
  await apiClient.delete(`/cards/${cardId}`);
}

export async function putLostReport(cardId: string): Promise<Card> {
  return (await apiClient.put<Card>(`/cards/${cardId}/lost`, {})).data;
}

export async function deleteLostReport(cardId: string): Promise<Card> {
  return (await apiClient.delete<Card>(`/cards/${cardId}/lost`)).data;
}

export async function fetchTrips(cardId: string): Promise<Trip[]> {
  return (await apiClient.get<Trip[]>(`/cards/${cardId}/trips`)).data;
}

export async function fetchCardTopUps(cardId: string): Promise<CardTopUp[]> {
  return (await apiClient.get<CardTopUp[]>(`/cards/${cardId}/card-topups`)).data;
}
