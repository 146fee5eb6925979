import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/database';
import { HOUR_MS } from '../../../server/time';
import { createApiClient } from '../../support/apiClient';
import { spawnProcess } from '../../support/childProcess';
import { signInRider } from '../../support/rider';
import { startServerProcess, type ServerProcess } from '../../support/serverProcess';
import { setUpBackend } from '../../support/setUpBackend';
import { waitUntil } from '../../support/waitUntil';

const NPM_RUN_SERVER = ['npm', 'run', '--silent', 'server'];

let database: TemporaryDatabase;
let server: ServerProcess;
const harness = setUpBackend({
  deliverWebhook: (_webhook, send) => send(`${server.apiUrl}/payments/webhook`),
});
const signIn = () => signInRider({ apiUrl: server.apiUrl, consoleUrl: harness.consoleUrl });

async function readMetric(name: string) {
  const lines = (await (await fetch(server.metricsUrl)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}

beforeAll(async () => {
  // An empty database of its own: only the stand-ins of the harness are used.
  database = await createTemporaryDatabase();
  const env = {
    DATABASE_URL: database.url,
    TRUSTED_PROXIES: '127.0.0.1',
    GATEWAY_TIMEOUT_MS: '3000',
  };
  server = await startServerProcess(harness, env, NPM_RUN_SERVER);
});

afterAll(async () => {
  await server?.stop();
  await database.drop();
});

test('a missing setting stops the server with its name and no stack trace', async () => {
  const child = spawnProcess(NPM_RUN_SERVER, {});

  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toContain('SECRET_KEY is missing');
  expect(child.getOutput()).not.toContain('    at ');
});

test('npm run server completes a top-up from settings alone', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard({ walletBalanceCents: 300 });
  const { id } = await rider.buyTopUp(card);
  await waitUntil(async () => (await rider.getTopUp(id)).state === 'pending_card');

  await harness.backend.clock.advance(HOUR_MS);
  await harness.devConsole.ride(card.number, 0);

  await waitUntil(async () => (await rider.getTopUp(id)).state === 'applied');
  expect(await rider.getCard(card.id)).toMatchObject({ walletBalanceCents: 1300 });
});

test('the metrics count a paid top-up as money owed, and not as stuck', async () => {
  const owedMetric = 'saldika_money_owed_cents{state="pending_card"}';
  const previousCents = await readMetric(owedMetric);
  const rider = await signIn();
  const { id } = await rider.buyTopUp(await rider.linkNewCard());
  await waitUntil(async () => (await rider.getTopUp(id)).state === 'pending_card');

  expect(await readMetric(owedMetric)).toBe(previousCents + 1000);
  expect(await readMetric('saldika_stuck_top_ups')).toBe(0);
});

test('the metrics count a failed refund as stuck and as money owed', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard();
  await harness.devConsole.setRefundOutcome('failed');
  await harness.devConsole.setFaults({ cardSystem: 'refuse' });
  await rider.buyTopUp(card);

  expect(await waitUntil(() => readMetric('saldika_stuck_top_ups'))).toBe(1);
  expect(await readMetric('saldika_money_owed_cents{state="failed"}')).toBe(1000);
});

test.each(['/metrics', '/mail', '/books'])('the public port does not serve %s', async (path) => {
  expect((await createApiClient(server.apiUrl).get(path)).status).toBe(404);
});

test('behind a proxy, a limit applies to the address that the proxy appended', async () => {
  const requestCode = (ip: string) =>
    createApiClient(server.apiUrl, { ip }).post('/auth/otp/request', { email: 'a@example.com' });
  for (let index = 0; index < 5; index++) await requestCode(`10.0.0.${index}, 203.0.113.1`);

  expect((await requestCode('10.0.0.9, 203.0.113.1')).status).toBe(429);
  expect((await requestCode('203.0.113.2')).status).toBeLessThan(300);
});

test('each log line is JSON, and a request is logged under the id in its reply', async () => {
  const response = await createApiClient(server.apiUrl).get('/health');
  const reqId = response.headers.get('x-request-id')!;
  await server.waitForOutput(reqId);

  const lines = server.getOutput().split('\n').slice(0, -1);
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ reqId, route: '/health', status: 200 }),
  );
});

test('the log holds no code, token, address or whole card number', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard();
  await rider.get(`/topups?q=${card.number}`);
  await harness.devConsole.setFaults({ cardSystem: 'down', mail: 'down' });
  await rider.startTopUp(card);
  const lastResponse = await rider.post('/auth/otp/request', { email: rider.email });
  await server.waitForOutput(lastResponse.headers.get('x-request-id')!);

  const [code] = await harness.devConsole.listSignInCodes(rider.email);
  expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [
    rider.email,
    rider.ip,
    rider.accessToken,
    rider.refreshToken,
    card.number,
  ]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

// Last, because it stops the server that the tests above share.
test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const rider = await signIn();
  const card = await rider.linkNewCard();
  await harness.devConsole.setFaults({ payments: 'drop_replies' });
  const pendingResponse = rider.startTopUp(card);
  await waitUntil(async () => {
    const books = await harness.backend.payments.controls.listBooks();
    return books.some((book) => book.customerId === rider.user.id);
  });

  const exitCode = await server.stop('SIGTERM');

  expect((await pendingResponse).body).toMatchObject({ state: 'pending_payment' });
  expect(exitCode).toBe(0);
});
