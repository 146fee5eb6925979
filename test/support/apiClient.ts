type RequestHeaders = Record<string, string>;

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: any;
}

export interface ClientOptions {
  accessToken?: string;
  /** Sent as X-Forwarded-For, which the test backend trusts. */
  ip?: string;
  language?: string;
}

export type SendRequest = (
  method: string,
  path: string,
  body?: unknown,
  headers?: RequestHeaders,
) => Promise<ApiResponse>;

export function createMethodShortcuts(sendRequest: SendRequest) {
  const bindMethod = (method: string) => (path: string, body?: unknown, headers?: RequestHeaders) =>
    sendRequest(method, path, body, headers);
  return {
    sendRequest,
    get: (path: string, headers?: RequestHeaders) => sendRequest('GET', path, undefined, headers),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createMethodShortcuts>;

/** Resolves for any HTTP status. `options` is read on each request. A FormData body is multipart. */
export function createApiClient(baseUrl: string, options: ClientOptions = {}): ApiClient {
  return createMethodShortcuts(async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(options.accessToken && { authorization: `Bearer ${options.accessToken}` }),
        ...(options.ip && { 'x-forwarded-for': options.ip }),
        ...(options.language && { 'accept-language': options.language }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  });
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function getSuccessBody(pendingResponse: Promise<ApiResponse>) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}
