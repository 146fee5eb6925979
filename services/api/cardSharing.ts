import type { Card, CardLink, CardLinkUpdate } from '../../domain/schemas/cards';
import { apiClient } from '../http/apiClient';

export async function fetchCardLinks(cardId: string): Promise<CardLink[]> {
  return (await apiClient.get<CardLink[]>(`/cards/${cardId}/links`)).data;
}

export async function patchCardLink(
  cardId: string,
  linkId: string,
  update: CardLinkUpdate,
): Promise<void> {
  await apiClient.patch(`/cards/${cardId}/links/${linkId}`, update);
}

export async function deleteCardLink(cardId: string, linkId: string): Promise<void> {
  await apiClient.delete(`/cards/${cardId}/links/${linkId}`);
}

export async function postAccessRequest(cardId: string): Promise<Card> {
  return (await apiClient.post<Card>(`/cards/${cardId}/access-request`, {})).data;
}
