import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ACCESS_TOKEN_LIFETIME_MS } from '../../domain/limits';
import { ApiError } from '../../utils/apiError';
import { getCredentials, type Credentials } from '../storage/credentials';
import { createApiClient, sendRequest } from './publicApiClient';
import { refreshCredentials } from './tokenRefresh';

/** For the routes that need a sign-in. A 401 leads to one token refresh and one retry. */
export const apiClient = createApiClient(async (request) => {
  const credentials = requireCredentials(getCredentials()?.userId);
  // A token that is known to have expired is not tried, which saves a round trip.
  if (Date.now() - credentials.receivedAtMs < ACCESS_TOKEN_LIFETIME_MS) {
    try {
      return await sendAuthorized(request, credentials);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    }
  }
  await refreshCredentials(credentials);
  return sendAuthorized(request, requireCredentials(credentials.userId));
});

async function sendAuthorized(
  request: InternalAxiosRequestConfig,
  { userId, accessToken }: Credentials,
): Promise<AxiosResponse> {
  request.headers.setAuthorization(`Bearer ${accessToken}`);
  const response = await sendRequest(request);
  // A reply that arrives after a sign-out must not reach the stores of the next account.
  requireCredentials(userId);
  return response;
}

function requireCredentials(userId: string | undefined): Credentials {
  const credentials = getCredentials();
  if (credentials && credentials.userId === userId) return credentials;
  throw new ApiError('unauthorized', 'The account that sent the request is signed out.');
}
