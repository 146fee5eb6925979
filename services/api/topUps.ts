import type { TopUp, TopUpQuery } from '../../domain/schemas/topUps';
import { ApiError, hasErrorCode } from '../../utils/apiError';
import { apiClient } from '../http/apiClient';

export async function fetchTopUps(query: TopUpQuery): Promise<TopUp[]> {
  return (await apiClient.get<TopUp[]>('/topups', { params: query })).data;
}

export async function fetchTopUp(topUpId: string): Promise<TopUp> {
  // `topUpId` may come from a deep link, and the server refuses a malformed one as invalid.
  try {
    return (await apiClient.get<TopUp>(`/topups/${encodeURIComponent(topUpId)}`)).data;
  } catch (error) {
    throw hasErrorCode(error, 'invalid_request') ? new ApiError('not_found') : error;
  }
}

/** The gateway or the card system decides, so the returned top-up may still be open. */
export async function requestTopUpCancellation(topUpId: string): Promise<TopUp> {
  return (await apiClient.post<TopUp>(`/topups/${topUpId}/cancel`, {})).data;
}
