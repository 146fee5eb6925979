import * as ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { SECOND_MS } from '../time';
import { computeKeyedHash } from './secrets';

/** The IPv6 prefix that a provider commonly assigns to one subscriber. */
const SUBSCRIBER_PREFIX_LENGTH = 56;

/** A fixed window that starts at the first use. It runs on the system clock. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(context: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

function hashKey(context: ServerContext, key: string): string {
  return computeKeyedHash(context.settings.secretKey, 'rate-limit', key);
}

/** Takes back one use that `consumeRateLimit` counted. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashKey(context, key));
}

/**
 * Counts one use of `key`, or throws `rate_limited` and counts nothing. It takes its own connection
 * from the pool, so never call it inside a transaction.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashKey(context, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    await refundRateLimit(context, limit, key);
    throw new ApiError('rate_limited', Math.ceil(rejection.msBeforeNext / SECOND_MS));
  }
}

/** As `consumeRateLimit`, but a `value` that `key` already used in the window is free. */
export async function consumeDistinctRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
  value: string,
): Promise<void> {
  const countedValues = createLimiter(context, { ...limit, name: `${limit.name}-value` });
  const valueKey = hashKey(context, `${key} ${value}`);
  if (await countedValues.get(valueKey)) return;
  await consumeRateLimit(context, limit, key);
  const { isFirstInDuration } = await countedValues.penalty(valueKey);
  // A parallel request counted the same value.
  if (!isFirstInDuration) await refundRateLimit(context, limit, key);
}

/** Identifies a client by its IPv4 address, or by its IPv6 network, in which it owns every address. */
export function getClientKey(ipAddress: string): string {
  // A proxy may forward an identifier that is not an address, such as "unknown".
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${SUBSCRIBER_PREFIX_LENGTH}`).toString();
}
