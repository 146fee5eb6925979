import { createHmac, hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** SHA-256 as base64url. Only for random tokens: a guessable value needs `computeKeyedHash`. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** HMAC-SHA-256 of `parts`, as base64url. */
export function computeKeyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
