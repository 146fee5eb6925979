import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createIdempotencyKey(): string {
  // uuid's own generator needs a global `crypto`, which Hermes lacks.
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
