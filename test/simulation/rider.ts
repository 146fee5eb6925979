import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { upsertUser } from '../../server/account/users';
import { createSession } from '../../server/auth/sessions';
import { MINUTE_MS } from '../../server/time';
import type { World } from './world';

const TOKEN_REUSE_MS = 14 * MINUTE_MS;
const UUID_PATTERN = /[0-9a-f-]{36}/g;

export interface Link {
  id: string;
  number: string;
}

export interface Rider {
  userId: string;
  isDeleted: boolean;
  links: Link[];
  accessToken: string;
  signedInAtMs: number;
}

export async function createRider({ db, clock }: World): Promise<Rider> {
  const userId = await upsertUser(db, `${randomUUID()}@example.com`, 'en', clock.now());
  return { userId, isDeleted: false, links: [], accessToken: '', signedInAtMs: 0 };
}

async function getAccessToken({ db, clock }: World, rider: Rider) {
  const now = clock.now();
  if (!rider.isDeleted && now.getTime() - rider.signedInAtMs > TOKEN_REUSE_MS) {
    rider.accessToken = (await createSession(db, rider.userId, now)).accessToken;
    rider.signedInAtMs = now.getTime();
  }
  return rider.accessToken;
}

/** A crash of the server gives status 502, as from a proxy. */
export async function sendRequest(
  world: World,
  rider: Rider,
  method: InjectOptions['method'],
  url: string,
  payload?: object,
): Promise<{ status: number; body: any }> {
  const headers = { authorization: `Bearer ${await getAccessToken(world, rider)}` };
  const response = await world.cluster.sendRequest({ method, url, headers, payload });
  const status = response?.statusCode ?? 502;
  const body = response?.body ? response.json() : {};

  const route = `${method} ${url.replace(UUID_PATTERN, ':id')}`;
  const outcome = body.code ?? body.state ?? body.outcome ?? '';
  world.trace.recordEvent(`${route} ${status} ${outcome}`, { url, payload, id: body.id });
  assert(status !== 400, `${route} was rejected as malformed: ${body.message}`);
  assert(status !== 401 || rider.isDeleted, `${route} was rejected as unauthorized`);
  return { status, body };
}

/** Sorted by a field that is the same in each run, which the id is not. */
export async function pickPaymentMethodId({ db, random }: World, rider: Rider) {
  const methods = await db
    .selectFrom('paymentMethods')
    .select('id')
    .where('userId', '=', rider.userId)
    .orderBy('last4')
    .orderBy('createdAt')
    .execute();
  return random.pickItem(methods)?.id;
}
