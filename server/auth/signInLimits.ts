import type { ServerContext } from '../context';
import { DAY_MS, HOUR_MS } from '../time';
import { consumeRateLimit, refundRateLimit, type RateLimit } from './rateLimit';

/** An address allows this many times the share of one client, so no single client exhausts it. */
const CLIENT_SHARES_PER_ADDRESS = 3;

export interface SignInAttempt {
  email: string;
  clientKey: string;
}

interface SignInLimit {
  name: string;
  windowMs: number;
  maxPerAddressAndClient: number;
  /** High, because a mobile carrier puts thousands of riders behind one IP address. */
  maxPerClientHour: number;
}

export const CODE_REQUEST_LIMIT: SignInLimit = {
  name: 'code-request',
  windowMs: HOUR_MS,
  maxPerAddressAndClient: 5,
  maxPerClientHour: 10_000,
};

export const WRONG_CODE_LIMIT: SignInLimit = {
  name: 'wrong-code',
  windowMs: DAY_MS,
  maxPerAddressAndClient: 10,
  maxPerClientHour: 2000,
};

/** The counter that all clients share comes last, so a client that is refused never touches it. */
function listCounters(
  { name, windowMs, maxPerAddressAndClient, maxPerClientHour }: SignInLimit,
  { email, clientKey }: SignInAttempt,
): [limit: RateLimit, key: string][] {
  const maxPerAddress = maxPerAddressAndClient * CLIENT_SHARES_PER_ADDRESS;
  return [
    [{ name, maxCount: maxPerAddressAndClient, windowMs }, `${email} ${clientKey}`],
    [{ name: `${name}-client`, maxCount: maxPerClientHour, windowMs: HOUR_MS }, clientKey],
    [{ name: `${name}-address`, maxCount: maxPerAddress, windowMs }, email],
  ];
}

/** Counts `attempt` on all counters of `limit` or on none. Returns the function that refunds it. */
export async function consumeSignInLimit(
  context: ServerContext,
  limit: SignInLimit,
  attempt: SignInAttempt,
): Promise<() => Promise<void>> {
  const consumedCounters: [RateLimit, string][] = [];
  async function refundAttempt(): Promise<void> {
    for (const counter of consumedCounters) await refundRateLimit(context, ...counter);
  }

  try {
    for (const counter of listCounters(limit, attempt)) {
      await consumeRateLimit(context, ...counter);
      consumedCounters.push(counter);
    }
  } catch (error) {
    await refundAttempt();
    throw error;
  }
  return refundAttempt;
}
