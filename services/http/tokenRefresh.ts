import type { SignIn } from '../../domain/schemas/auth';
import { hasErrorCode } from '../../utils/apiError';
import { getDeviceServices } from '../deviceServices';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from '../storage/credentials';
import { publicApiClient } from './publicApiClient';

let currentRefresh: Promise<void> | null = null;

/**
 * Replaces `rejectedCredentials`. Parallel calls share one request. Only the server's refusal of
 * the refresh token signs out; any other failure rejects and leaves the credentials in place.
 */
export function refreshCredentials(rejectedCredentials: Credentials): Promise<void> {
  currentRefresh ??= getDeviceServices()
    .storage.secrets.runExclusive(() => rotateTokens(rejectedCredentials))
    .finally(() => {
      currentRefresh = null;
    });
  return currentRefresh;
}

async function rotateTokens({ refreshToken }: Credentials): Promise<void> {
  // An earlier request or another browser tab may have rotated the token, or signed out.
  const isStillStored = async (): Promise<boolean> =>
    (await loadCredentials())?.refreshToken === refreshToken;

  if (!(await isStillStored())) return;
  try {
    const { data } = await publicApiClient.post<SignIn>('/auth/refresh', { refreshToken });
    if (await isStillStored()) await saveCredentials(data);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    if (await isStillStored()) await deleteCredentials();
  }
}
