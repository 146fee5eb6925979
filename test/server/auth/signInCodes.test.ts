import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getClientKey } from '../../../server/auth/rateLimit';
import { findTablesContaining } from '../../support/databaseSearch';
import { setUpBackend } from '../../support/setUpBackend';

const harness = setUpBackend();
const RIDER_IP = '192.0.2.1';
const STRANGER_IP = '192.0.2.2';
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const sendRequest = (ip = RIDER_IP) =>
  harness.createClient({ ip }).post('/auth/otp/request', { email });
const verifyCode = (code: string, ip = RIDER_IP) =>
  harness.createClient({ ip }).post('/auth/otp/verify', { email, code });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function requestCode(ip = RIDER_IP) {
  expect((await sendRequest(ip)).status).toBe(204);
  return (await harness.devConsole.listSignInCodes(email))[0]!;
}

async function countStatuses(
  requestCount: number,
  send: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => send(index)),
  );
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('codes', () => {
  test('a mailed code creates the account and signs in', async () => {
    const { body } = await verifyCode(await requestCode());
    const me = await harness.createClient(body).get('/me');
    expect(me.body).toEqual(body.user);
    expect(me.body).toMatchObject({
      email,
      notifyAutoRecharge: true,
      notifyService: true,
      pushToken: null,
    });
  });

  test('an address and a code as people type them reach the same account', async () => {
    const { user } = await harness.signIn(email);
    const code = await requestCode();
    const { body } = await harness.guest.post('/auth/otp/verify', {
      email: ` ${email.toUpperCase()}\u200b `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(body.user.id).toBe(user.id);
  });

  test.each([
    [{ email: 'not an address', code: '123456' }, 'email_invalid'],
    [{ email: 'a@example.com\r\nBcc: b@example.com', code: '123456' }, 'email_invalid'],
    [{ email: 'a@example.com', code: '12345' }, 'code_malformed'],
    [{ email: 'a@example.com', code: '123456' }, 'code_invalid'],
  ])('%j is refused with %s', async (body, code) => {
    expect(await harness.guest.post('/auth/otp/verify', body)).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  test('known and unknown addresses get the same reply', async () => {
    const { status, body } = await sendRequest();
    await harness.signIn(email);
    expect(await sendRequest()).toMatchObject({ status, body });
  });

  test.each([
    ['es-ES,es;q=0.9,en;q=0.8', 'es', 'código de acceso'],
    ['fr, en;q=0.4, es;q=0.5', 'es', 'código de acceso'],
    ['de', 'en', 'sign-in code'],
  ])(
    'Accept-Language %s gives mail and account the language %s',
    async (header, language, subject) => {
      const { user } = await harness.signIn(email, { language: header });
      expect(user.language).toBe(language);
      expect((await harness.devConsole.getMail(email))[0]!.subject).toContain(subject);
    },
  );

  test('a code works once, even when sent in parallel', async () => {
    const code = await requestCode();
    expect(await countStatuses(5, () => verifyCode(code))).toEqual({ 200: 1, 400: 4 });
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('a code that is %i minutes old gets %i', async (minutes, status) => {
    const code = await requestCode();
    await harness.backend.clock.advance(minutes * 60_000);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (tryCount, status) => {
    const code = await requestCode();
    await countStatuses(tryCount, () => verifyCode(getWrongCode(code)));
    expect((await verifyCode(code)).status).toBe(status);
  });

  test('a code does not work for another address', async () => {
    const code = await requestCode();
    email = `other-${email}`;
    expect((await verifyCode(code)).status).toBe(400);
  });

  test('a new code replaces the earlier one of the same client', async () => {
    const earlierCode = await requestCode();
    await requestCode();
    expect((await verifyCode(earlierCode)).status).toBe(400);
  });

  test('the newest code works after the phone changes networks', async () => {
    await requestCode('192.0.2.3');
    await requestCode();
    const code = await requestCode('192.0.2.3');
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('the database holds neither the code, nor the address, nor the client address', async () => {
    const code = await requestCode();
    for (const text of [`"${code}"`, email, RIDER_IP]) {
      expect(await findTablesContaining(harness.db, text)).toEqual([]);
    }
  });
});

describe('limits', () => {
  test('one client gets 5 codes for an address', async () => {
    expect(await countStatuses(20, () => sendRequest())).toEqual({ 204: 5, 429: 15 });
    expect(await harness.devConsole.getMail(email)).toHaveLength(5);
    expect(Number((await sendRequest()).headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('all clients together get 15 codes for an address', async () => {
    expect(await countStatuses(20, (index) => sendRequest(`198.51.100.${index}`))).toEqual({
      204: 15,
      429: 5,
    });
  });

  test('one client gets 10 wrong tries, which a new code does not reset', async () => {
    expect(await countStatuses(25, () => verifyCode('000000'))).toEqual({ 400: 10, 429: 15 });
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });

  test('all clients together get 30 wrong tries', async () => {
    const counts = await countStatuses(40, (index) => verifyCode('000000', `198.51.100.${index}`));
    expect(counts).toEqual({ 400: 30, 429: 10 });
  });

  test('a right code does not count as a wrong try', async () => {
    await countStatuses(9, () => verifyCode('000000'));
    await verifyCode(await requestCode());
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  test("a stranger's requests leave the rider's code valid", async () => {
    const code = await requestCode();
    await countStatuses(20, () => sendRequest(STRANGER_IP));
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('a stranger who exhausts both limits does not lock the rider out', async () => {
    await countStatuses(40, () => verifyCode('000000', STRANGER_IP));
    await countStatuses(20, () => sendRequest(STRANGER_IP));
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  test('exhausted limits do not block an existing sign-in', async () => {
    const { refreshToken } = await harness.signIn(email);
    await countStatuses(31, (index) => verifyCode('000000', `198.51.100.${index}`));
    expect((await harness.guest.post('/auth/refresh', { refreshToken })).status).toBe(200);
  });

  test('many riders behind one carrier address all get a code', async () => {
    const client = harness.createClient({ ip: RIDER_IP });
    const counts = await countStatuses(40, (index) =>
      client.post('/auth/otp/request', { email: `${index}-${email}` }),
    );
    expect(counts).toEqual({ 204: 40 });
  });

  test.each([
    ['2001:db8:1:200::1', '2001:db8:1:2ff:abcd::9'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
  ])('%s and %s count as one client', (firstAddress, secondAddress) => {
    expect(getClientKey(firstAddress)).toBe(getClientKey(secondAddress));
    expect(getClientKey(firstAddress)).not.toBe(getClientKey('2001:db8:1:300::1'));
  });
});

describe('during a mail outage', () => {
  test('requests fail with 503 and do not count against the limit', async () => {
    await harness.devConsole.setFaults({ mail: 'down' });
    expect(await countStatuses(5, () => sendRequest())).toEqual({ 503: 5 });
    await harness.devConsole.setFaults({});
    expect((await sendRequest()).status).toBe(204);
  });

  test('a failed resend leaves the earlier code valid', async () => {
    const code = await requestCode();
    await harness.devConsole.setFaults({ mail: 'down' });
    expect((await sendRequest()).body.code).toBe('mail_unavailable');
    expect((await verifyCode(code)).status).toBe(200);
  });
});
