import type { PaymentMethod, PaymentMethodSetup } from '../../domain/schemas/account';
import { apiClient } from '../http/apiClient';

const PATH = '/me/payment-methods';

export async function fetchPaymentMethods(): Promise<PaymentMethod[]> {
  return (await apiClient.get<PaymentMethod[]>(PATH)).data;
}

export async function startPaymentMethodSetup(returnUrl: string): Promise<PaymentMethodSetup> {
  return (await apiClient.post<PaymentMethodSetup>(PATH, { returnUrl })).data;
}

/** Returns the whole list, as the former default changes too. */
export async function patchDefaultPaymentMethod(methodId: string): Promise<PaymentMethod[]> {
  return (await apiClient.patch<PaymentMethod[]>(`${PATH}/${methodId}`, { isDefault: true })).data;
}

export async function deletePaymentMethod(methodId: string): Promise<void> {
  await apiClient.delete(`${PATH}/${methodId}`);
}
