import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {
  COSEALG,
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import type { User } from '../../../domain/schemas/account';
import type { PasskeyCredential } from '../../db/tables/accounts';

/** Fixed, because the library's default list depends on the version of Node. */
const ALGORITHM_IDS = [COSEALG.EdDSA, COSEALG.ES256, COSEALG.RS256];

/**
 * The formats that a browser sends when no attestation is requested. Verifying the others can fetch
 * a revocation list from a URL in the client's certificate.
 */
const ATTESTATION_FORMATS = ['none', 'packed'];

function getRelyingPartyId(publicUrl: string): string {
  return new URL(publicUrl).hostname;
}

export function createRegistrationOptions(
  publicUrl: string,
  user: User,
  existingCredentialIds: string[],
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  return generateRegistrationOptions({
    rpName: 'Saldika',
    rpID: getRelyingPartyId(publicUrl),
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    attestationType: 'none',
    excludeCredentials: existingCredentialIds.map((id) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
}

/** Names no credentials, so the reply reveals nothing about any account. */
export function createAuthenticationOptions(
  publicUrl: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  return generateAuthenticationOptions({
    rpID: getRelyingPartyId(publicUrl),
    userVerification: 'required',
  });
}

/** Returns the new credential. Rejects if `response` is invalid. */
export async function verifyRegistration(
  publicUrl: string,
  expectedChallenge: string,
  response: RegistrationResponseJSON,
): Promise<PasskeyCredential> {
  const attestation = isoBase64URL.toBuffer(response.response.attestationObject);
  if (!ATTESTATION_FORMATS.includes(decodeAttestationObject(attestation).get('fmt'))) {
    throw new Error('the attestation format is not accepted');
  }
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    expectedChallenge,
    expectedOrigin: publicUrl,
    expectedRPID: getRelyingPartyId(publicUrl),
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  if (registrationInfo?.credential.id !== response.id) {
    throw new Error('the attestation is invalid, or is for another credential id');
  }
  return {
    credentialId: response.id,
    publicKey: isoBase64URL.fromBuffer(registrationInfo.credential.publicKey),
    signatureCount: registrationInfo.credential.counter,
    isSynced: registrationInfo.credentialBackedUp,
  };
}

/** Returns the fields of `credential` that an assertion updates. Rejects if `response` is invalid. */
export async function verifyAuthentication(
  publicUrl: string,
  expectedChallenge: string,
  response: AuthenticationResponseJSON,
  credential: PasskeyCredential,
): Promise<Pick<PasskeyCredential, 'signatureCount' | 'isSynced'>> {
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response,
    expectedChallenge,
    expectedOrigin: publicUrl,
    expectedRPID: getRelyingPartyId(publicUrl),
    credential: {
      id: credential.credentialId,
      publicKey: isoBase64URL.toBuffer(credential.publicKey),
      counter: credential.signatureCount,
    },
  });
  if (!verified) throw new Error('the assertion signature is invalid');
  return {
    signatureCount: authenticationInfo.newCounter,
    isSynced: authenticationInfo.credentialBackedUp,
  };
}
