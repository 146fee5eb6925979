import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

interface CeremonyInput {
  challenge: string;
  origin: string;
  isUserVerified?: boolean;
}

const encodeCborMap = (entries: [string | number, any][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries)));

function encodeClientData(type: string, { challenge, origin }: CeremonyInput) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

/** The signature counter stays 0, as in synced passkeys, so it gives no protection from replay. */
function encodeAuthenticatorData({ origin, isUserVerified = true }: CeremonyInput, extraFlags = 0) {
  const flags = USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0) | extraFlags;
  const relyingPartyHash = hash('sha256', new URL(origin).hostname, 'buffer');
  return Buffer.concat([relyingPartyHash, Buffer.from([flags, 0, 0, 0, 0])]);
}

/** A WebAuthn authenticator that holds one ES256 credential. */
export function createSoftwareAuthenticator() {
  const credentialId = randomBytes(16);
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  // COSE_Key labels: key type EC2, algorithm ES256, curve P-256, x, y.
  const coseKey = encodeCborMap([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x!, 'base64url')],
    [-3, Buffer.from(y!, 'base64url')],
  ]);

  function toCredentialJson(fields: Record<string, Buffer>) {
    const id = credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(fields).map(([name, bytes]) => [name, bytes.toString('base64url')]),
    );
    return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
  }

  return {
    createCredential(input: CeremonyInput) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        encodeAuthenticatorData(input, HAS_CREDENTIAL_DATA),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        coseKey,
      ]);
      return toCredentialJson({
        clientDataJSON: encodeClientData('webauthn.create', input),
        attestationObject: encodeCborMap([
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', authData],
        ]),
      });
    },
    getAssertion(input: CeremonyInput) {
      const clientDataJSON = encodeClientData('webauthn.get', input);
      const authenticatorData = encodeAuthenticatorData(input);
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      return toCredentialJson({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, privateKey),
      });
    },
  };
}
