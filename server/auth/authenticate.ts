import DataLoader from 'dataloader';
import type { ServerContext } from '../context';
import type { Caller } from '../http/api';
import { ApiError } from '../http/apiError';
import { hashToken } from './secrets';

const BEARER_HEADER = /^Bearer ([\w-]+)$/i;
const MAX_TOKENS_PER_QUERY = 32;

/** Plain SQL on the pool, because it runs on every request and the query builder costs CPU. */
const SELECT_CALLERS = `
  SELECT token_hash AS "tokenHash", user_id AS "userId", session_id AS "sessionId", language
  FROM access_tokens JOIN users ON users.id = user_id
  WHERE token_hash = ANY($1) AND expires_at > $2`;

type Authenticator = (authorizationHeader: string | undefined) => Promise<Caller>;

async function findCallers(
  { clock, pool }: ServerContext,
  tokenHashes: readonly string[],
): Promise<(Caller | undefined)[]> {
  const values = [tokenHashes, clock.now()];
  const { rows } = await pool.query<Caller & { tokenHash: string }>(SELECT_CALLERS, values);
  const callersByHash = new Map(rows.map(({ tokenHash, ...caller }) => [tokenHash, caller]));
  return tokenHashes.map((tokenHash) => callersByHash.get(tokenHash));
}

/**
 * Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a
 * sign-out or a deletion takes effect at once in every process.
 */
export function createAuthenticator(context: ServerContext): Authenticator {
  const loader = new DataLoader((hashes: readonly string[]) => findCallers(context, hashes), {
    cache: false,
    maxBatchSize: MAX_TOKENS_PER_QUERY,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
  return async (authorizationHeader) => {
    const accessToken = BEARER_HEADER.exec(authorizationHeader ?? '')?.[1];
    const caller = accessToken && (await loader.load(hashToken(accessToken)));
    if (!caller) throw new ApiError('unauthorized');
    return caller;
  };
}
