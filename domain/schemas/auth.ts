import { z } from 'zod';
import { userSchema } from './account';
import { createTextSchema, idSchema, instantSchema, returnUrlSchema } from './common';

const secretSchema = createTextSchema(200).min(1);

/** E-mail and code are checked by the parsers in `domain/input.ts`. */
export const codeRequestSchema = z.object({ email: z.string().max(400) });
export const codeVerificationSchema = codeRequestSchema.extend({ code: z.string().max(100) });
export const refreshRequestSchema = z.object({ refreshToken: secretSchema });

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

/**
 * Passkeys run on a page of the server:
 * 1. The app calls `POST /auth/passkey/start` to sign in, or `POST /me/passkeys` to add one.
 * 2. It opens `pageUrl`. The page calls `POST /auth/passkey/options` and `/auth/passkey/verify`.
 * 3. The page redirects to `redirectUri` with `state`, and `code` or `error` (`access_denied`).
 * 4. The app sends the code with its PKCE verifier: to `POST /auth/passkey/exchange`, which
 *    returns a sign-in, or to `POST /me/passkeys/confirm`, which returns the new passkey.
 *
 * `redirectUri` is exactly an allow-listed app URL followed by `passkey-return`.
 */
export const passkeyStartRequestSchema = z.object({
  redirectUri: returnUrlSchema,
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .describe('PKCE, method S256'),
  state: secretSchema,
});
export const passkeyStartSchema = z.object({ pageUrl: z.string() });
export const passkeyExchangeSchema = z.object({ code: secretSchema, codeVerifier: secretSchema });

/** `GET /me/passkeys`, `DELETE /me/passkeys/:id`. */
export const passkeySchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
  isSynced: z.boolean().describe('Backed up by a password manager, not bound to one device'),
});

export type SignIn = z.infer<typeof signInSchema>;
export type PasskeyStartRequest = z.infer<typeof passkeyStartRequestSchema>;
export type PasskeyStart = z.infer<typeof passkeyStartSchema>;
export type PasskeyExchange = z.infer<typeof passkeyExchangeSchema>;
export type Passkey = z.infer<typeof passkeySchema>;
