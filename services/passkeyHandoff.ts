import type { PasskeyExchange, PasskeyStart, PasskeyStartRequest } from '../domain/schemas/auth';
import { ApiError } from '../utils/apiError';

/**
 * Opens the server's passkey page, whose address `start` requests, and returns the single-use code
 * with its PKCE verifier. Rejects with `passkey_cancelled` if the rider leaves the page.
 */
export async function runPasskeyHandoff(
  start: (request: PasskeyStartRequest) => Promise<PasskeyStart>,
): Promise<PasskeyExchange> {
  const { AuthRequest, makeRedirectUri } = await import('expo-auth-session');
  const redirectUri = makeRedirectUri({ path: 'passkey-return' });
  const request = new AuthRequest({ clientId: 'saldika', redirectUri });

  // This call generates the PKCE pair.
  await request.getAuthRequestConfigAsync();
  const { state, codeChallenge, codeVerifier } = request;
  if (!codeChallenge || !codeVerifier) throw new Error('AuthRequest generated no PKCE pair.');

  const { pageUrl } = await start({ redirectUri, codeChallenge, state });
  const result = await request.promptAsync({}, { url: pageUrl });
  if (result.type !== 'success' || !result.params.code) throw new ApiError('passkey_cancelled');
  return { code: result.params.code, codeVerifier };
}
