import type { Card, CardFacts, LinkCardRequest } from '../../domain/schemas/cards';
import { apiClient } from '../http/apiClient';

/** Rejects if the card is unknown, blocked or already linked. */
export async function fetchCardPreview(number: string): Promise<CardFacts> {
  return (await apiClient.post<CardFacts>('/cards/validate', { number })).data;
}

export async function createCardLink(request: LinkCardRequest): Promise<Card> {
  return (await apiClient.post<Card>('/cards', request)).data;
}

export async function fetchNumberFromPhoto(form: FormData): Promise<string> {
  return (await apiClient.postForm<{ number: string }>('/cards/read-photo', form)).data.number;
}
