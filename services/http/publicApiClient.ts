import axios, {
  create,
  getAdapter,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import type { ErrorBody } from '../../domain/errors';
import { getLanguage } from '../../locales/i18n';
import { ApiError } from '../../utils/apiError';
import { API_URL } from './apiUrl';
import { connectivityStore } from './connectivity';

export const READ_TIMEOUT_MS = 10_000;
/** A write may wait for both the card system and the payment gateway. */
const WRITE_TIMEOUT_MS = 30_000;

export const sendRequest = getAdapter(axios.defaults.adapter);

/** Creates an axios instance that rejects with `ApiError` and keeps `connectivityStore` current. */
export function createApiClient(send: AxiosAdapter): AxiosInstance {
  const client = create({
    baseURL: API_URL,
    transitional: { clarifyTimeoutError: true },
    async adapter(request) {
      // Going online reloads the screen. If the reply to a request sent before the failure counted,
      // one failing route beside a working one would cause an endless series of reloads.
      const wasSentOffline = connectivityStore.getState().isOffline;
      const response = await send(request);
      if (wasSentOffline) connectivityStore.setState({ isOffline: false });
      return response;
    },
  });

  client.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    request.timeout ||= request.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
    return request;
  });

  client.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const apiError = error.response
      ? parseErrorResponse(error.response)
      : new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline', error.message);
    if (apiError.isConnectionFailure) connectivityStore.setState({ isOffline: true });
    throw apiError;
  });

  return client;
}

/** For the routes that need no sign-in. */
export const publicApiClient = createApiClient(sendRequest);

function parseErrorResponse({ status, headers, data, config }: AxiosResponse): ApiError {
  const isJson = String(headers['content-type']).startsWith('application/json');
  const body: Partial<ErrorBody> | undefined =
    isJson && config.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(data))
      : data;
  if (body?.code && body.message) return new ApiError(body.code, body.message, status);

  // A reply without our error body comes from a proxy; with 5xx, it couldn't reach the server.
  return new ApiError(status >= 500 ? 'offline' : 'unexpected', `HTTP ${status}`, status);
}
