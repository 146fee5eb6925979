import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Language } from '../../domain/limits';
import type { SignIn } from '../../domain/schemas/auth';
import { upsertUser } from '../account/users';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { addDuration, MINUTE_MS } from '../time';
import { computeKeyedHash } from './secrets';
import { createSession } from './sessions';
import {
  CODE_REQUEST_LIMIT,
  consumeSignInLimit,
  WRONG_CODE_LIMIT,
  type SignInAttempt,
} from './signInLimits';
import { renderSignInMessage } from './signInMessage';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeHashes {
  emailHash: string;
  clientHash: string;
  codeHash: string;
}

export function hashEmail(context: ServerContext, email: string): string {
  return computeKeyedHash(context.settings.secretKey, 'email', email);
}

function computeCodeHashes(
  context: ServerContext,
  attempt: SignInAttempt,
  code: string,
): CodeHashes {
  const { secretKey } = context.settings;
  return {
    emailHash: hashEmail(context, attempt.email),
    clientHash: computeKeyedHash(secretKey, 'client', attempt.clientKey),
    codeHash: computeKeyedHash(secretKey, 'code', attempt.email, code),
  };
}

/** Replaces only the code of the same client, so a stranger's request leaves the rider's valid. */
async function storeCode(context: ServerContext, hashes: CodeHashes): Promise<void> {
  const expiresAt = addDuration(context.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  const row = { ...hashes, attemptCount: 0, expiresAt };
  await context.db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['emailHash', 'clientHash'])
        .doUpdateSet((eb) => ({ ...row, sequence: eb.ref('excluded.sequence') })),
    )
    .execute();
}

/** Never reads `users`, so known and unknown addresses get the same reply in the same time. */
export async function sendSignInCode(
  context: ServerContext,
  attempt: SignInAttempt,
  language: Language,
): Promise<void> {
  const refundAttempt = await consumeSignInLimit(context, CODE_REQUEST_LIMIT, attempt);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const outcome = await context.messageSender
    .sendMessage({
      to: attempt.email,
      ...renderSignInMessage(code, CODE_LIFETIME_MINUTES, language),
    })
    .catch(async (error: unknown) => {
      await refundAttempt();
      throw error;
    });
  if (outcome === 'rejected') throw new ApiError('email_invalid');
  // Stored last, so that a failed resend leaves the earlier code valid.
  await storeCode(context, computeCodeHashes(context, attempt, code));
}

/**
 * Counts an attempt on the code of this client and on the newest code of the address, as a phone
 * can change networks in between. Other codes are left out: each would raise the odds of a guess.
 * Returns whether one of the two matches.
 */
async function recordCodeAttempt(context: ServerContext, hashes: CodeHashes): Promise<boolean> {
  const newestSequence = context.db
    .selectFrom('signInCodes')
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .where('emailHash', '=', hashes.emailHash);
  const candidates = await context.db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', hashes.emailHash)
    .where((eb) => eb('clientHash', '=', hashes.clientHash).or('sequence', '=', newestSequence))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', context.clock.now())
    .returning('codeHash')
    .execute();
  return candidates.some(({ codeHash }) => codeHash === hashes.codeHash);
}

/** Creates the account on its first sign-in, in `language`. */
export async function signInWithCode(
  context: ServerContext,
  attempt: SignInAttempt,
  code: string,
  language: Language,
): Promise<SignIn> {
  // Counted before the comparison and refunded on success, so parallel guesses can't exceed it.
  const refundAttempt = await consumeSignInLimit(context, WRONG_CODE_LIMIT, attempt);
  const hashes = computeCodeHashes(context, attempt, code);
  const isMatch = await recordCodeAttempt(context, hashes);
  if (!isMatch) throw new ApiError('code_invalid');
  await refundAttempt();

  return context.db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('signInCodes')
      .where('emailHash', '=', hashes.emailHash)
      .where('codeHash', '=', hashes.codeHash)
      .returning('sequence')
      .executeTakeFirstOrThrow(() => new ApiError('code_invalid'));
    const now = context.clock.now();
    return createSession(trx, await upsertUser(trx, attempt.email, language, now), now);
  });
}
