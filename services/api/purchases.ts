import type { TopUp, TopUpRequest } from '../../domain/schemas/topUps';
import { ApiError } from '../../utils/apiError';
import { apiClient } from '../http/apiClient';

const REFUSAL_STATUSES = [400, 403, 404, 409, 422];

export async function createTopUp(request: TopUpRequest): Promise<TopUp> {
  return (await apiClient.post<TopUp>('/topups', request)).data;
}

/**
 * Whether `error` from `createTopUp` proves that the request made no top-up. Any other error, such
 * as an overloaded server's 503, says nothing about an earlier attempt with the same key.
 */
export function isPurchaseRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === 'unexpected') return false;
  return error.code === 'card_system_unavailable' || REFUSAL_STATUSES.includes(error.status ?? 0);
}
