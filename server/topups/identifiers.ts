import { randomBytes, randomInt } from 'node:crypto';
import type { TopUpRow } from '../db/tables/topUps';

/** Crockford's base 32, which leaves out the letters that are misread: I, L, O and U. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const REFERENCE_GROUP_LENGTH = 4;

function generateReferenceGroup(): string {
  return Array.from({ length: REFERENCE_GROUP_LENGTH }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  ).join('');
}

/** For example `7KQ2-M9XD`. It is a search key and is not guaranteed to be unique. */
export function generateReference(): string {
  return `${generateReferenceGroup()}-${generateReferenceGroup()}`;
}

/** 30 characters, the length that the gateway requires. */
export function generatePaymentId(): string {
  return `pay_${randomBytes(13).toString('hex')}`;
}

/** Derived from the row, so that every retry of one refund sends the same 30 characters. */
export function getRefundId(topUp: Pick<TopUpRow, 'paymentId' | 'refundAttempt'>): string {
  return `r${String(topUp.refundAttempt).padStart(2, '0')}_${topUp.paymentId.slice(-26)}`;
}
