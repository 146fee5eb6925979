import type { ServerContext } from '../context';
import type { Caller } from '../http/api';
import { ApiError } from '../http/apiError';
import { hashToken } from './secrets';

const BEARER_HEADER = /^Bearer ([\w-]+)$/i;

/** Plain SQL on the pool, because it runs on every request and the query builder costs CPU. */
const SELECT_CALLER = `
  SELECT token.user_id AS "userId", token.session_id AS "sessionId", users.language
  FROM access_tokens AS token JOIN users ON users.id = token.user_id
  WHERE token.token_hash = $1 AND token.expires_at > $2`;

/** Not cached, so that a sign-out or a deletion takes effect at once in every process. */
export async function authenticateRequest(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<Caller> {
  const accessToken = BEARER_HEADER.exec(authorizationHeader ?? '')?.[1];
  if (!accessToken) throw new ApiError('unauthorized');
  const { rows } = await context.pool.query<Caller>(SELECT_CALLER, [
    hashToken(accessToken),
    context.clock.now(),
  ]);
  const [caller] = rows;
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}
