import type { SignIn } from '../../domain/schemas/auth';
import { hasErrorCode } from '../../utils/apiError';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from '../storage/credentials';
import { publicApiClient, READ_TIMEOUT_MS } from './publicApiClient';

let currentRefresh: Promise<void> | null = null;

/**
 * Replaces `expiredCredentials`. Parallel calls share one request. Only the server's refusal of
 * the refresh token signs out; any other failure rejects and leaves the credentials in place.
 */
export function refreshCredentials(expiredCredentials: Credentials): Promise<void> {
  currentRefresh ??= rotateTokens(expiredCredentials).finally(() => {
    currentRefresh = null;
  });
  return currentRefresh;
}

async function rotateTokens({ refreshToken }: Credentials): Promise<void> {
  // An earlier request or another browser tab may have rotated the token, or signed out.
  // Two tabs that refresh at once need no lock: the server gives both the same successor.
  const isStillStored = async (): Promise<boolean> =>
    (await loadCredentials())?.refreshToken === refreshToken;

  if (!(await isStillStored())) return;
  try {
    const { data } = await publicApiClient.post<SignIn>(
      '/auth/refresh',
      { refreshToken },
      { timeout: READ_TIMEOUT_MS },
    );
    if (await isStillStored()) await saveCredentials(data);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    if (await isStillStored()) await deleteCredentials();
  }
}
