import type {
  PasskeyExchange,
  PasskeyStart,
  PasskeyStartRequest,
  SignIn,
} from '../../domain/schemas/auth';
import { apiClient } from '../http/apiClient';
import { publicApiClient } from '../http/publicApiClient';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export async function requestSignInCode(email: string): Promise<void> {
  await publicApiClient.post('/auth/otp/request', { email });
}

export async function verifySignInCode(email: string, code: string): Promise<SignIn> {
  return (await publicApiClient.post<SignIn>('/auth/otp/verify', { email, code })).data;
}

export async function startPasskeySignIn(request: PasskeyStartRequest): Promise<PasskeyStart> {
  return (await publicApiClient.post<PasskeyStart>('/auth/passkey/start', request)).data;
}

export async function exchangePasskeyCode(exchange: PasskeyExchange): Promise<SignIn> {
  return (await publicApiClient.post<SignIn>('/auth/passkey/exchange', exchange)).data;
}

export async function revokeSession(): Promise<void> {
  await apiClient.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
}
