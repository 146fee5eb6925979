import type {
  AutoRechargeRequest,
  AutoRechargeRule,
  PassRenewalRequest,
  PassRenewalRule,
} from '../../domain/schemas/chargeRules';
import { apiClient } from '../http/apiClient';

export async function fetchAutoRechargeRule(cardId: string): Promise<AutoRechargeRule> {
  return (await apiClient.get<AutoRechargeRule>(`/cards/${cardId}/auto-recharge`)).data;
}

export async function putAutoRechargeRule(
  cardId: string,
  request: AutoRechargeRequest,
): Promise<AutoRechargeRule> {
  return (await apiClient.put<AutoRechargeRule>(`/cards/${cardId}/auto-recharge`, request)).data;
}

export async function fetchPassRenewalRule(cardId: string): Promise<PassRenewalRule> {
  return (await apiClient.get<PassRenewalRule>(`/cards/${cardId}/pass-renewal`)).data;
}

export async function putPassRenewalRule(
  cardId: string,
  request: PassRenewalRequest,
): Promise<PassRenewalRule> {
  return (await apiClient.put<PassRenewalRule>(`/cards/${cardId}/pass-renewal`, request)).data;
}
