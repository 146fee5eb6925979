import { z } from 'zod';

/** WebAuthn allows 1023 bytes. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const credentialSchema = z.object({
  id: z.base64url().max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: z.base64url(),
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}),
});

export const registrationResponseSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: z.base64url(), attestationObject: z.base64url() }),
});

export const authenticationResponseSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.base64url(),
    authenticatorData: z.base64url(),
    signature: z.base64url(),
  }),
});

export const optionsRequestSchema = z.object({
  flow: z.string().max(200).describe('The `flow` parameter of the page URL'),
});

export const verificationRequestSchema = optionsRequestSchema.extend({
  credential: z.looseObject({}).describe('The PublicKeyCredential, as JSON'),
});
