import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../server/time';
import { findTablesContaining } from '../../support/databaseSearch';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();

const refreshTokens = ({ refreshToken }: { refreshToken: string }) =>
  harness.guest.post('/auth/refresh', { refreshToken });

async function getAccessStatus({ accessToken }: { accessToken: string }) {
  return (await harness.createClient({ accessToken }).get('/me')).status;
}

test.each([
  [14, 200],
  [15, 401],
])('an access token that is %i minutes old gets %i', async (minutes, status) => {
  const rider = await harness.signIn();
  await harness.backend.clock.advance(minutes * MINUTE_MS);
  expect(await getAccessStatus(rider)).toBe(status);
});

test('a refresh rotates both tokens and answers as a sign-in does', async () => {
  const rider = await harness.signIn();
  const { body } = await refreshTokens(rider);
  expect(body.user).toEqual(rider.user);
  expect(body.refreshToken).not.toBe(rider.refreshToken);
  expect(body.accessToken).not.toBe(rider.accessToken);
  expect(await getAccessStatus(body)).toBe(200);
});

test('retries of a refresh, also in parallel, get the same working successor', async () => {
  const rider = await harness.signIn();
  const replies = await Promise.all(Array.from({ length: 8 }, () => refreshTokens(rider)));
  expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
  expect((await refreshTokens(replies[0]!.body)).status).toBe(200);
});

test('reusing a token after its successor was used ends that sign-in only', async () => {
  const rider = await harness.signIn();
  const otherDevice = await harness.signIn(rider.email);
  const successor = (await refreshTokens(rider)).body;
  const latest = (await refreshTokens(successor)).body;

  expect((await refreshTokens(rider)).status).toBe(401);

  expect((await refreshTokens(latest)).status).toBe(401);
  expect(await getAccessStatus(latest)).toBe(401);
  expect(await getAccessStatus(otherDevice)).toBe(200);
});

test('a sign-in lasts until it has been idle for 90 days', async () => {
  let tokens = await harness.signIn();
  for (const [idleDays, expectedStatus] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ] as const) {
    await harness.backend.clock.advance(idleDays * DAY_MS);
    const { status, body } = await refreshTokens(tokens);
    expect(status).toBe(expectedStatus);
    tokens = body;
  }
});

test('signing out revokes the tokens of that device only', async () => {
  const rider = await harness.signIn();
  const otherDevice = await harness.signIn(rider.email);
  expect((await rider.post('/auth/sign-out')).status).toBe(204);
  expect(await getAccessStatus(rider)).toBe(401);
  expect((await refreshTokens(rider)).status).toBe(401);
  expect(await getAccessStatus(otherDevice)).toBe(200);
});

test('neither kind of token works as the other', async () => {
  const { accessToken, refreshToken } = await harness.signIn();
  expect(await getAccessStatus({ accessToken: refreshToken })).toBe(401);
  expect((await refreshTokens({ refreshToken: accessToken })).status).toBe(401);
});

test('the database holds no part of a token', async () => {
  const { body } = await refreshTokens(await harness.signIn());
  for (const secret of [body.accessToken, ...body.refreshToken.split('.')]) {
    expect(await findTablesContaining(harness.db, secret)).toEqual([]);
  }
});

test('pruning deletes expired codes, tokens, sessions, passkey flows and rate limits', async () => {
  const { db, guest, backend } = harness;
  async function addRowToEachTable(email: string) {
    await harness.signIn(email);
    await guest.post('/auth/otp/request', { email });
    await guest.post('/auth/passkey/start', {
      redirectUri: 'saldika://passkey-return',
      codeChallenge: 'c'.repeat(43),
      state: 'state',
    });
  }
  await addRowToEachTable('expired@example.com');
  await backend.clock.advance(90 * DAY_MS);
  await addRowToEachTable('current@example.com');
  await db
    .updateTable('rateLimits')
    .set({ expire: 0 })
    .where('key', 'not like', 'passkey%')
    .execute();

  await backend.runDueWork();

  for (const table of [
    'signInCodes',
    'accessTokens',
    'sessions',
    'passkeyFlows',
    'rateLimits',
  ] as const) {
    expect(await db.selectFrom(table).selectAll().execute(), table).toHaveLength(1);
  }
});
