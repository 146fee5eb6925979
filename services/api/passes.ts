import type { PassProduct, PassQuote } from '../../domain/schemas/config';
import { apiClient } from '../http/apiClient';

export async function fetchPassProducts(cardId: string): Promise<PassProduct[]> {
  return (await apiClient.get<PassProduct[]>('/pass-products', { params: { cardId } })).data;
}

export async function fetchPassQuote(cardId: string, passProductId: string): Promise<PassQuote> {
  const params = { passProductId };
  return (await apiClient.get<PassQuote>(`/cards/${cardId}/pass-quote`, { params })).data;
}
