import type { Overview } from '../../domain/schemas/account';
import { apiClient } from '../http/apiClient';

export async function fetchOverview(): Promise<Overview> {
  return (await apiClient.get<Overview>('/overview')).data;
}
