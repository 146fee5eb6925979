import { randomBytes } from 'node:crypto';
import {
  appendMac,
  APPLICATION_ID,
  computeMac,
  decodeProof,
  deriveSessionKey,
  encodeCommand,
  encodeHex,
  encodeWrite,
  hasValidMac,
  removeMac,
  STATUS_WORDS,
  type CardProof,
  type ChipWrite,
} from './protocol';

// The operator's side of the chip protocol. Buses, kiosks and NFC sessions all use it.

export interface ChipSession {
  proof: CardProof;
  sessionKey: string;
}

export interface WriteCommands {
  commands: string[];
  /** The response to the last command, which only a chip that has committed can compute. */
  expectedReceipt: string;
}

export function createChallenge(): string {
  return encodeHex(randomBytes(16));
}

export function createAuthenticationCommands(challenge: string): string[] {
  return [encodeCommand('select', APPLICATION_ID), encodeCommand('authenticate', challenge)];
}

function getSignedProof(responses: string[]): string {
  const response = responses[1]?.toUpperCase() ?? '';
  const { success } = STATUS_WORDS;
  return response.endsWith(success) ? response.slice(0, -success.length) : '';
}

/** Decodes the responses to the authentication commands, and checks no MAC. */
export function readUnverifiedProof(responses: string[]): CardProof | null {
  return decodeProof(removeMac(getSignedProof(responses)));
}

/** Returns null unless the holder of `cardKey` computed `responses` for `challenge`. */
export function verifyAuthentication(
  cardKey: string,
  challenge: string,
  responses: string[],
): ChipSession | null {
  const proof = readUnverifiedProof(responses);
  if (!proof) return null;
  const sessionKey = deriveSessionKey(cardKey, challenge, proof);
  return hasValidMac(sessionKey, 'proof', getSignedProof(responses)) ? { proof, sessionKey } : null;
}

export function createWriteCommands({ sessionKey }: ChipSession, write: ChipWrite): WriteCommands {
  const data = encodeWrite(write);
  return {
    commands: [
      encodeCommand('stage', appendMac(sessionKey, 'stage', data)),
      encodeCommand('commit', computeMac(sessionKey, 'commit', data)),
    ],
    expectedReceipt: computeMac(sessionKey, 'receipt', data) + STATUS_WORDS.success,
  };
}
