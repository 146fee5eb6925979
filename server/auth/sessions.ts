import { ACCESS_TOKEN_LIFETIME_MS } from '../../domain/limits';
import type { SignIn } from '../../domain/schemas/auth';
import { getUser, lockUser } from '../account/users';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { SessionRow } from '../db/tables/accounts';
import { ApiError } from '../http/apiError';
import { addDuration, DAY_MS } from '../time';
import { computeKeyedHash, generateToken, hashToken } from './secrets';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

type SessionKey = Pick<SessionRow, 'id' | 'userId'>;

/**
 * A refresh token is `<rotating secret>.<family>`. The family is constant for a session, so the
 * reuse of any earlier token is detected with no history of tokens.
 */
function getFamily(refreshToken: string): string {
  return refreshToken.slice(refreshToken.indexOf('.') + 1);
}

/** Deterministic, so that a retried refresh gets the same successor with only its hash stored. */
function deriveSuccessor(refreshToken: string, rotationSalt: string): string {
  return `${computeKeyedHash(rotationSalt, refreshToken)}.${getFamily(refreshToken)}`;
}

async function issueSignIn(
  trx: Database,
  session: SessionKey,
  refreshToken: string,
  now: Date,
): Promise<SignIn> {
  const accessToken = generateToken();
  await trx
    .insertInto('accessTokens')
    .values({
      tokenHash: hashToken(accessToken),
      sessionId: session.id,
      userId: session.userId,
      expiresAt: addDuration(now, ACCESS_TOKEN_LIFETIME_MS),
    })
    .execute();
  return { accessToken, refreshToken, user: await getUser(trx, session.userId) };
}

export async function createSession(trx: Database, userId: string, now: Date): Promise<SignIn> {
  const family = generateToken();
  const refreshToken = `${generateToken()}.${family}`;
  const session = await trx
    .insertInto('sessions')
    .values({
      userId,
      familyHash: hashToken(family),
      refreshTokenHash: hashToken(refreshToken),
      rotationSalt: generateToken(),
      createdAt: now,
      expiresAt: addDuration(now, SESSION_IDLE_TIMEOUT_MS),
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return issueSignIn(trx, session, refreshToken, now);
}

/** Revokes the tokens of the session, and the push token that it registered. */
export async function endSession(db: Database, session: SessionKey): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, session.userId);
    await trx
      .updateTable('users')
      .set({ pushToken: null, pushSessionId: null })
      .where('id', '=', session.userId)
      .where('pushSessionId', '=', session.id)
      .execute();
    await trx.deleteFrom('sessions').where('id', '=', session.id).execute();
  });
}

/** Returns the successor of `refreshToken`, or null if that successor was already used. */
async function rotateRefreshToken(
  trx: Database,
  session: SessionRow,
  refreshToken: string,
  now: Date,
): Promise<string | null> {
  if (hashToken(refreshToken) !== session.refreshTokenHash) {
    const issuedSuccessor = deriveSuccessor(refreshToken, session.rotationSalt);
    return hashToken(issuedSuccessor) === session.refreshTokenHash ? issuedSuccessor : null;
  }
  const rotationSalt = generateToken();
  const successor = deriveSuccessor(refreshToken, rotationSalt);
  await trx
    .updateTable('sessions')
    .set({
      rotationSalt,
      refreshTokenHash: hashToken(successor),
      expiresAt: addDuration(now, SESSION_IDLE_TIMEOUT_MS),
    })
    .where('id', '=', session.id)
    .execute();
  return successor;
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SignIn> {
  const now = context.clock.now();
  const outcome = await context.db.transaction().execute(async (trx) => {
    const session = await trx
      .selectFrom('sessions')
      .selectAll()
      .where('familyHash', '=', hashToken(getFamily(refreshToken)))
      .where('expiresAt', '>', now)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
    const successor = await rotateRefreshToken(trx, session, refreshToken, now);
    return { session, signIn: successor ? await issueSignIn(trx, session, successor, now) : null };
  });
  if (outcome.signIn) return outcome.signIn;

  context.logger.warn({ sessionId: outcome.session.id }, 'refresh token reused; session ended');
  await endSession(context.db, outcome.session);
  throw new ApiError('unauthorized');
}
