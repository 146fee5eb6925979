import type { Language } from '../../../domain/limits';
import type {
  PasskeyExchange,
  PasskeyStart,
  PasskeyStartRequest,
} from '../../../domain/schemas/auth';
import type { ServerContext } from '../../context';
import type { PasskeyCredential, PasskeyFlowRow, PasskeyPurpose } from '../../db/tables/accounts';
import { ApiError } from '../../http/apiError';
import { addDuration, MINUTE_MS } from '../../time';
import { generateToken, hashToken } from '../secrets';

export const PASSKEY_PAGE_PATH = '/auth/passkey';
const APP_RETURN_PATH = 'passkey-return';
const FLOW_LIFETIME_MS = 10 * MINUTE_MS;
const HANDOFF_CODE_LIFETIME_MS = MINUTE_MS;

/** What a verified ceremony proved. `credential` is set by a registration. */
export interface CeremonyResult {
  userId: string;
  credential: PasskeyCredential | null;
}

export function createPasskeyError(): ApiError {
  return new ApiError('passkey_invalid');
}

/** A flow with a `userId` adds a passkey to that account, and one with none signs in. */
export async function startFlow(
  { db, clock, settings }: ServerContext,
  request: PasskeyStartRequest,
  { userId, language }: { userId: string | null; language: Language },
): Promise<PasskeyStart> {
  const isAllowed = settings.appUrls.some(
    (appUrl) => request.redirectUri === appUrl + APP_RETURN_PATH,
  );
  if (!isAllowed) throw new ApiError('return_url_not_allowed');
  const flowToken = generateToken();
  await db
    .insertInto('passkeyFlows')
    .values({
      ...request,
      tokenHash: hashToken(flowToken),
      purpose: userId === null ? 'authentication' : 'registration',
      userId,
      language,
      expiresAt: addDuration(clock.now(), FLOW_LIFETIME_MS),
    })
    .execute();
  return { pageUrl: `${settings.publicUrl}${PASSKEY_PAGE_PATH}?flow=${flowToken}` };
}

/** Returns undefined once the flow has expired or issued its hand-off code. */
export function findOpenFlow(
  { db, clock }: ServerContext,
  flowToken: string,
): Promise<PasskeyFlowRow | undefined> {
  return db
    .selectFrom('passkeyFlows')
    .selectAll()
    .where('tokenHash', '=', hashToken(flowToken))
    .where('handoffCodeHash', 'is', null)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

export async function storeChallenge(
  { db }: ServerContext,
  flow: PasskeyFlowRow,
  challenge: string,
): Promise<void> {
  await db
    .updateTable('passkeyFlows')
    .set({ challenge })
    .where('tokenHash', '=', flow.tokenHash)
    .execute();
}

/** Returns the challenge to one caller only, as SimpleWebAuthn itself accepts a reused one. */
export async function consumeChallenge(
  { db }: ServerContext,
  flow: PasskeyFlowRow,
): Promise<string> {
  if (flow.challenge === null) throw createPasskeyError();
  await db
    .updateTable('passkeyFlows')
    .set({ challenge: null })
    .where('tokenHash', '=', flow.tokenHash)
    .where('challenge', '=', flow.challenge)
    .returning('tokenHash')
    .executeTakeFirstOrThrow(createPasskeyError);
  return flow.challenge;
}

export function buildRedirectUrl(
  flow: PasskeyFlowRow,
  outcome: { code: string } | { error: 'access_denied' },
): string {
  return `${flow.redirectUri}?${new URLSearchParams({ ...outcome, state: flow.state })}`;
}

/** Stores `result` behind a hand-off code, and returns the URL that takes the code to the app. */
export async function completeFlow(
  { db, clock }: ServerContext,
  flow: PasskeyFlowRow,
  { userId, credential }: CeremonyResult,
): Promise<string> {
  const code = generateToken();
  await db
    .updateTable('passkeyFlows')
    .set({
      userId,
      credential: credential && JSON.stringify(credential),
      handoffCodeHash: hashToken(code),
      expiresAt: addDuration(clock.now(), HANDOFF_CODE_LIFETIME_MS),
    })
    .where('tokenHash', '=', flow.tokenHash)
    .where('handoffCodeHash', 'is', null)
    .returning('tokenHash')
    .executeTakeFirstOrThrow(createPasskeyError);
  return buildRedirectUrl(flow, { code });
}

/** Any attempt spends the code, including one with a wrong `codeVerifier`. */
export async function redeemHandoffCode(
  { db, clock }: ServerContext,
  purpose: PasskeyPurpose,
  { code, codeVerifier }: PasskeyExchange,
): Promise<CeremonyResult> {
  const flow = await db
    .deleteFrom('passkeyFlows')
    .where('handoffCodeHash', '=', hashToken(code))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(createPasskeyError);
  // The S256 method of PKCE is SHA-256 as base64url.
  const isVerifierValid = hashToken(codeVerifier) === flow.codeChallenge;
  if (!isVerifierValid || flow.purpose !== purpose || !flow.userId) throw createPasskeyError();
  return { userId: flow.userId, credential: flow.credential };
}
