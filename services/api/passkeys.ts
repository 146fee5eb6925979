import type {
  Passkey,
  PasskeyExchange,
  PasskeyStart,
  PasskeyStartRequest,
} from '../../domain/schemas/auth';
import { apiClient } from '../http/apiClient';

export async function fetchPasskeys(): Promise<Passkey[]> {
  return (await apiClient.get<Passkey[]>('/me/passkeys')).data;
}

export async function startPasskeyEnrollment(request: PasskeyStartRequest): Promise<PasskeyStart> {
  return (await apiClient.post<PasskeyStart>('/me/passkeys', request)).data;
}

export async function confirmPasskeyEnrollment(exchange: PasskeyExchange): Promise<Passkey> {
  return (await apiClient.post<Passkey>('/me/passkeys/confirm', exchange)).data;
}

export async function deletePasskey(passkeyId: string): Promise<void> {
  await apiClient.delete(`/me/passkeys/${passkeyId}`);
}
